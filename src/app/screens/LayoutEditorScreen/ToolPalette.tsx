import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CELL_KINDS, type CellKind } from '../../../entities/layout';
import { PAINT_SCOPES } from '../../../entities/layoutEditing';
import { AppText } from '../../components/AppText';
import { Chip, ChipRow } from '../../components/Chip';
import { CONTENT_COLUMN, GUTTER, MAX_BAR_FONT_SCALE } from '../../styles/metrics';

const TOOL_TARGETS = [...PAINT_SCOPES, 'Seat number'] as const;

export type EditorTool = { kind: CellKind; target: (typeof TOOL_TARGETS)[number] };

export const ToolPalette = ({
  tool,
  onChange,
}: {
  tool: EditorTool;
  onChange: (tool: EditorTool) => void;
}): ReactNode => {
  const isPainting = tool.target !== 'Seat number';
  return (
    <View style={styles.palette}>
      <AppText maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} variant="caption" tone="secondary">
        Paint with
      </AppText>
      <ChipRow>
        {CELL_KINDS.map((kind) => (
          <Chip
            key={kind}
            label={kind}
            isSelected={isPainting && kind === tool.kind}
            onPress={() => onChange({ kind, target: isPainting ? tool.target : 'Cell' })}
          />
        ))}
      </ChipRow>
      <AppText maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} variant="caption" tone="secondary">
        A tap changes the
      </AppText>
      <ChipRow>
        {TOOL_TARGETS.map((target) => (
          <Chip
            key={target}
            label={target}
            isSelected={target === tool.target}
            onPress={() => onChange({ ...tool, target })}
          />
        ))}
      </ChipRow>
    </View>
  );
};

const styles = StyleSheet.create({ palette: { ...CONTENT_COLUMN, paddingHorizontal: GUTTER, paddingTop: 10 } });
