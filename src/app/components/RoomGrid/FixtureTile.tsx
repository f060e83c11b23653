import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CellKind } from '../../../entities/layout';
import { usePalette } from '../../contexts/PaletteContext';
import { MIN_TOUCH_SIZE } from '../../styles/metrics';
import { AppText } from '../AppText';
import type { Frame } from './geometry';
import { MAX_CELL_FONT_SCALE } from './useRoomGeometry';

/** Draws a door or the teacher's desk. Other kinds are blank space. */
export const FixtureTile = ({ kind, frame }: { kind: CellKind; frame: Frame }): ReactNode => {
  const palette = usePalette();
  if (kind !== 'Door' && kind !== 'Desk') return null;
  const hasLabel = Math.min(frame.width, frame.height) >= MIN_TOUCH_SIZE;
  return (
    <View
      style={[styles.tile, frame, { backgroundColor: kind === 'Door' && hasLabel ? palette.raised : palette.line }]}
    >
      {hasLabel && (
        <AppText
          variant="label"
          tone={kind === 'Desk' ? 'text' : 'secondary'}
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
        >
          {kind}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { position: 'absolute', alignItems: 'center', justifyContent: 'center', borderRadius: 6 },
});
