import { type ReactNode, useCallback } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { type Cell, type CellKind, isSeat, type Layout } from '../../../entities/layout';
import { AppText } from '../../components/AppText';
import { RoomGrid } from '../../components/RoomGrid';
import type { GridItem } from '../../components/RoomGrid/geometry';
import { formatSeatLabel } from '../../components/RoomGrid/SeatTile';
import { MAX_CELL_FONT_SCALE, useRoomGeometry } from '../../components/RoomGrid/useRoomGeometry';
import { Touchable } from '../../components/Touchable';
import { usePalette } from '../../contexts/PaletteContext';
import type { Palette } from '../../styles/palette';

const getCellColors = (kind: CellKind, palette: Palette): ViewStyle => {
  switch (kind) {
    case 'Seat':
      return { borderColor: palette.accent };
    case 'Aisle':
      return { backgroundColor: palette.raised, borderColor: palette.raised };
    case 'Empty':
      return { borderColor: palette.status.Unmarked.border, borderStyle: 'dashed' };
    case 'Door':
    case 'Desk':
      return { backgroundColor: palette.line, borderColor: palette.secondary };
  }
};

export const EditorGrid = ({
  layout,
  onCellPress,
}: {
  layout: Layout;
  onCellPress: (cell: Cell) => void;
}): ReactNode => {
  const palette = usePalette();
  const geometry = useRoomGeometry('editor', { layout });

  const renderItem = useCallback(
    (item: GridItem) => {
      if (!('cell' in item)) return null;
      const { cell, frame } = item;
      return (
        <Touchable
          accessibilityLabel={`Row ${cell.r + 1}, column ${cell.c + 1}, ${isSeat(cell) ? formatSeatLabel(cell.seatNo) : cell.kind}`}
          onPress={() => onCellPress(cell)}
          style={[styles.cell, frame, getCellColors(cell.kind, palette)]}
        >
          {cell.kind !== 'Empty' && (
            <AppText
              variant="caption"
              tone={cell.kind === 'Aisle' ? 'secondary' : 'text'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
            >
              {isSeat(cell) ? cell.seatNo : cell.kind}
            </AppText>
          )}
        </Touchable>
      );
    },
    [onCellPress, palette],
  );

  return <RoomGrid geometry={geometry} renderItem={renderItem} />;
};

const styles = StyleSheet.create({
  cell: { position: 'absolute', alignItems: 'center', borderRadius: 6, borderWidth: 1 },
});
