import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_SIZE } from '../../styles/metrics';
import { computeRoomGeometry, type GeometryOptions, type RoomGeometry } from './geometry';

/** Cells grow with the system text size up to this factor, and their text with them. */
export const MAX_CELL_FONT_SCALE = 2;

const CELL_METRICS = {
  /** Seats hold names. */
  seating: { minCellWidth: 52, baseCellSize: 62, hasNarrowAisles: true },
  /** Every cell is a target, aisles included. */
  editor: { minCellWidth: MIN_TOUCH_SIZE, baseCellSize: MIN_TOUCH_SIZE, hasNarrowAisles: false },
};

/** Computes the geometry of a `RoomGrid` that spans the screen's width. */
export const useRoomGeometry = (
  variant: keyof typeof CELL_METRICS,
  { layout, isRotated, trayCount }: Pick<GeometryOptions, 'layout' | 'isRotated' | 'trayCount'>,
): RoomGeometry => {
  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const viewportWidth = width - insets.left - insets.right;

  return useMemo(() => {
    const { minCellWidth, baseCellSize, hasNarrowAisles } = CELL_METRICS[variant];
    const scale = Math.min(Math.max(fontScale, 1), MAX_CELL_FONT_SCALE);
    const scaledSizes = { minCellWidth: minCellWidth * scale, baseCellSize: baseCellSize * scale };
    return computeRoomGeometry({ layout, viewportWidth, isRotated, trayCount, hasNarrowAisles, ...scaledSizes });
  }, [variant, layout, isRotated, trayCount, viewportWidth, fontScale]);
};
