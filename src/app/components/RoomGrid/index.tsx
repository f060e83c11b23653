import { memo, type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../AppText';
import {
  areFramesIntersecting,
  findItemAtPoint,
  type Frame,
  GRID_PADDING,
  type GridItem,
  type Point,
  type RoomGeometry,
} from './geometry';
import { PanView, type PanViewHandle } from './PanView';

export type RoomGridHandle = {
  /** `point` is in content coordinates. */
  centerOnPoint: (point: Point) => void;
  /** `point` is relative to the root view, like a gesture's `absoluteX` and `absoluteY`. */
  findItemAtAbsolutePoint: (point: Point) => Promise<GridItem | undefined>;
};

type ItemRenderer = (item: GridItem) => ReactNode;

type Props = {
  ref?: Ref<RoomGridHandle>;
  geometry: RoomGeometry;
  /** Positions its result absolutely at `item.frame`. A new function re-renders every mounted item. */
  renderItem: ItemRenderer;
  onViewportChange?: (viewport: Frame) => void;
};

const OVERSCAN_CELL_COUNT = 2;

const clampValue = (value: number, max: number): number => Math.max(0, Math.min(value, max));

const MemoizedItem = memo(({ item, renderItem }: { item: GridItem; renderItem: ItemRenderer }) => renderItem(item));

/** The room of the layout editor, the seating screen and the chart. Mounts only the items near the viewport. */
export const RoomGrid = ({ ref, geometry, renderItem, onViewportChange }: Props): ReactNode => {
  const { cellSize, contentSize, roomSize } = geometry;
  const windowSize = useWindowDimensions();
  const containerRef = useRef<View>(null);
  const panViewRef = useRef<PanViewHandle>(null);
  const viewportRef = useRef<Frame>({ left: 0, top: 0, width: windowSize.width, height: windowSize.height });
  // The scroll offset in whole cells, so that panning re-renders once per cell instead of once per frame.
  const [columnOffset, setColumnOffset] = useState(0);
  const [rowOffset, setRowOffset] = useState(0);

  const updateViewport = (changes: Partial<Frame>): void => {
    const viewport = { ...viewportRef.current, ...changes };
    viewportRef.current = viewport;
    setColumnOffset(Math.round(viewport.left / cellSize.width));
    setRowOffset(Math.round(viewport.top / cellSize.height));
    onViewportChange?.(viewport);
  };

  const handleScroll = ({ x = viewportRef.current.left, y = viewportRef.current.top }: Partial<Point>): void =>
    updateViewport({ left: x, top: y });

  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void =>
    updateViewport({ width: layout.width, height: layout.height });

  useImperativeHandle(ref, () => ({
    centerOnPoint: (point) => {
      const { width, height } = viewportRef.current;
      const offset = {
        x: clampValue(point.x - width / 2, contentSize.width - width),
        y: clampValue(point.y - height / 2, contentSize.height - height),
      };
      panViewRef.current?.scrollTo(offset);
      handleScroll(offset);
    },
    findItemAtAbsolutePoint: (point) =>
      new Promise((resolve) => {
        containerRef.current?.measure((_x, _y, width, height, pageX, pageY) => {
          const { left, top } = viewportRef.current;
          const [x, y] = [point.x - pageX, point.y - pageY];
          const isInside = x >= 0 && x <= width && y >= 0 && y <= height;
          resolve(isInside ? findItemAtPoint(geometry, { x: x + left, y: y + top }) : undefined);
        });
      }),
  }));

  // The window bounds the viewport and is known before layout, so the first render is already complete.
  const mountedArea = {
    left: (columnOffset - OVERSCAN_CELL_COUNT) * cellSize.width,
    top: (rowOffset - OVERSCAN_CELL_COUNT) * cellSize.height,
    width: windowSize.width + 2 * OVERSCAN_CELL_COUNT * cellSize.width,
    height: windowSize.height + OVERSCAN_CELL_COUNT * cellSize.height,
  };

  return (
    <View ref={containerRef} style={styles.container} onLayout={handleLayout}>
      <PanView ref={panViewRef} contentSize={contentSize} onScroll={handleScroll}>
        {geometry.items
          .filter(({ frame }) => areFramesIntersecting(frame, mountedArea))
          .map((item) => (
            <MemoizedItem key={item.key} item={item} renderItem={renderItem} />
          ))}
        {contentSize.height > roomSize.height && (
          <AppText
            variant="label"
            tone="secondary"
            maxFontSizeMultiplier={1.4}
            style={[styles.trayLabel, { top: roomSize.height }]}
          >
            No seat
          </AppText>
        )}
      </PanView>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1 },
  trayLabel: { position: 'absolute', left: GRID_PADDING + 4, marginTop: 10 },
});
