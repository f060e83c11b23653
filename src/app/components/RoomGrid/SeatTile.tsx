import type { ReactNode } from 'react';
import { Pressable, type PressableProps, StyleSheet, Text, View } from 'react-native';

import type { SeatName } from '../../../entities/seatName';
import type { Status } from '../../../entities/status';
import { usePalette } from '../../contexts/PaletteContext';
import type { Frame } from './geometry';
import { MAX_CELL_FONT_SCALE } from './useRoomGeometry';

type Props = Omit<PressableProps, 'style' | 'children'> & {
  accessibilityLabel: string;
  frame: Frame;
  seatNo: string | null;
  /** Undefined for an empty seat. */
  name?: SeatName;
  status?: Status;
  isHighlighted?: boolean;
};

const LARGE_TILE_WIDTH = 110;
const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_CELL_FONT_SCALE } as const;

export const formatSeatLabel = (seatNo: string | null): string => (seatNo === null ? 'No seat' : `Seat ${seatNo}`);

/** A button if it has `onPress`. */
export const SeatTile = ({
  accessibilityLabel,
  frame,
  seatNo,
  name,
  status = 'Unmarked',
  isHighlighted,
  ...pressableProps
}: Props): ReactNode => {
  const palette = usePalette();
  const colors = palette.status[status];
  const textColor = { color: name ? colors.text : palette.secondary };
  const largeText = frame.width >= LARGE_TILE_WIDTH && styles.largeText;
  const tileStyle = [
    styles.tile,
    frame,
    { backgroundColor: colors.fill, borderColor: colors.border },
    !name && styles.empty,
  ];

  const content = (
    <>
      <Text {...TEXT_PROPS} style={[styles.number, textColor]}>
        {seatNo}
      </Text>
      {status !== 'Unmarked' && (
        <Text {...TEXT_PROPS} style={[styles.letter, textColor]}>
          {status}
        </Text>
      )}
      {name && (
        <Text {...TEXT_PROPS} style={[styles.primaryName, largeText, textColor]}>
          {name.primary}
        </Text>
      )}
      {name?.secondary ? (
        <Text {...TEXT_PROPS} style={[styles.secondaryName, largeText, textColor]}>
          {name.secondary}
        </Text>
      ) : null}
      {isHighlighted && <View testID="seat-highlight" style={[styles.highlight, { borderColor: palette.accent }]} />}
    </>
  );

  if (!pressableProps.onPress) {
    return (
      <View accessible role="group" aria-label={accessibilityLabel} style={tileStyle}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      {...pressableProps}
      role="button"
      aria-label={accessibilityLabel}
      style={({ pressed }) => [tileStyle, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
};

const styles = StyleSheet.create({
  tile: {
    position: 'absolute',
    paddingLeft: 5,
    paddingRight: 2,
    paddingVertical: 4,
    borderRadius: 6,
    borderWidth: 1,
    userSelect: 'none',
  },
  empty: { borderStyle: 'dashed' },
  pressed: { opacity: 0.6 },
  number: { flexGrow: 1, marginRight: 16, fontSize: 11 },
  letter: { position: 'absolute', top: 2, right: 5, fontSize: 16, fontWeight: '700' },
  primaryName: { fontSize: 12, fontWeight: '600', textAlign: 'left' },
  secondaryName: { fontSize: 11, textAlign: 'left' },
  largeText: { fontSize: 14 },
  highlight: { position: 'absolute', inset: -4, borderRadius: 9, borderWidth: 3, pointerEvents: 'none' },
});
