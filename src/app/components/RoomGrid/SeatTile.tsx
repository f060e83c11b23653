import type { ReactNode } from 'react';
import {
  StyleSheet,
  Text,
  type TextStyle,
  TouchableWithoutFeedback,
  type TouchableWithoutFeedbackProps,
  View,
} from 'react-native';

import type { SeatName } from '../../../entities/seatName';
import { type Status, STATUSES } from '../../../entities/status';
import { usePalette } from '../../contexts/PaletteContext';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from '../../styles/palette';
import type { Frame } from './geometry';
import { MAX_CELL_FONT_SCALE } from './useRoomGeometry';

type Props = Omit<TouchableWithoutFeedbackProps, 'style' | 'children'> & {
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
  ...touchableProps
}: Props): ReactNode => {
  const palette = usePalette();
  const colorStyles = (palette.isDark ? DARK_STYLES : LIGHT_STYLES)[status];
  const textColor = name ? colorStyles.text : colorStyles.emptyText;
  const largeText = frame.width >= LARGE_TILE_WIDTH && styles.largeText;
  const tileStyle = [styles.tile, frame, colorStyles.tile, !name && styles.empty];

  const content = (
    <>
      <Text {...TEXT_PROPS} style={[styles.number, textColor]}>
        {seatNo}
      </Text>
      {status !== 'Unmarked' && (
        <Text maxFontSizeMultiplier={MAX_CELL_FONT_SCALE} style={[styles.letter, textColor]}>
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

  if (!touchableProps.onPress) {
    return (
      <View accessible role="group" aria-label={accessibilityLabel} style={tileStyle}>
        {content}
      </View>
    );
  }
  // The seat's new colour or highlight is the feedback. A pressed state would add two renders to every tap.
  return (
    <TouchableWithoutFeedback {...touchableProps} accessibilityRole="button" accessibilityLabel={accessibilityLabel}>
      <View style={tileStyle}>{content}</View>
    </TouchableWithoutFeedback>
  );
};

type ColorStyles = Record<Status, Record<'tile' | 'text' | 'emptyText', TextStyle>>;

// Built once per palette, because panning mounts many seats.
const createColorStyles = (palette: Palette): ColorStyles => {
  const entries = STATUSES.map((status) => {
    const { fill, border, text } = palette.status[status];
    const tile = { backgroundColor: fill, borderColor: border };
    return [status, StyleSheet.create({ tile, text: { color: text }, emptyText: { color: palette.secondary } })];
  });
  return Object.fromEntries(entries);
};

const LIGHT_STYLES = createColorStyles(LIGHT_PALETTE);
const DARK_STYLES = createColorStyles(DARK_PALETTE);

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
  // Static text needs no layer of its own, which makes hit testing cheaper.
  number: { position: 'static', flexGrow: 1, marginRight: 16, fontSize: 11 },
  letter: { position: 'absolute', top: 2, right: 5, fontSize: 16, fontWeight: '700' },
  primaryName: { position: 'static', fontSize: 12, fontWeight: '600', textAlign: 'left' },
  secondaryName: { position: 'static', fontSize: 11, textAlign: 'left' },
  largeText: { fontSize: 14 },
  highlight: { position: 'absolute', inset: -4, borderRadius: 9, borderWidth: 3, pointerEvents: 'none' },
});
