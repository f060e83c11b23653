import { type ReactNode, type Ref, startTransition, useImperativeHandle, useRef, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../AppText';
import {
  areFramesEqual,
  computeMountedArea,
  findItemAtPoint,
  type Frame,
  GRID_PADDING,
  type GridItem,
  type Point,
  type RoomGeometry,
} from './geometry';
import { type ItemRenderer, MountedItems } from './MountedItems';
import { PanView, type PanViewHandle } from './PanView';

export type RoomGridHandle = {
  /** `point` is in content coordinates. */
  centerOnPoint: (point: Point) => void;
  /** `point` is relative to the root view, like a gesture's `absoluteX` and `absoluteY`. */
  findItemAtAbsolutePoint: (point: Point) => Promise<GridItem | undefined>;
};

type Props = {
  ref?: Ref<RoomGridHandle>;
  geometry: RoomGeometry;
  /** Positions its result absolutely at `item.frame`. A new function re-renders every mounted item. */
  renderItem: ItemRenderer;
  onViewportChange?: (viewport: Frame) => void;
};

/** Every screen has at least this much header and footer around the grid. */
const MIN_BARS_HEIGHT = 200;

const clampValue = (value: number, max: number): number => Math.max(0, Math.min(value, max));

/** The room of the layout editor, the seating screen and the chart. Mounts only the items near the viewport. */
export const RoomGrid = ({ ref, geometry, renderItem, onViewportChange }: Props): ReactNode => {
  const { contentSize, roomSize } = geometry;
  const windowSize = useWindowDimensions();
  const containerRef = useRef<View>(null);
  const panViewRef = useRef<PanViewHandle>(null);
  // The first render uses this estimate, so that it is complete without waiting for a layout event.
  const estimatedViewport = { left: 0, top: 0, width: windowSize.width, height: windowSize.height - MIN_BARS_HEIGHT };
  const viewportRef = useRef<Frame>(estimatedViewport);
  const [mountedArea, setMountedArea] = useState<Frame>(estimatedViewport);

  const updateViewport = (changes: Partial<Frame>): void => {
    viewportRef.current = { ...viewportRef.current, ...changes };
    onViewportChange?.(viewportRef.current);
    const area = computeMountedArea(viewportRef.current);
    // Off-screen items mount in a transition, which yields to touches and frames.
    startTransition(() => setMountedArea((current) => (areFramesEqual(current, area) ? current : area)));
  };

  const handleScroll = ({ x = viewportRef.current.left, y = viewportRef.current.top }: Partial<Point>): void =>
    updateViewport({ left: x, top: y });

  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    // A hidden screen has no size. Its items stay mounted for when it returns.
    if (layout.width > 0) updateViewport({ width: layout.width, height: layout.height });
  };

  useImperativeHandle(ref, () => ({
    centerOnPoint: (point) => {
      const { width, height } = viewportRef.current;
      const offset = {
        x: clampValue(point.x - width / 2, contentSize.width - width),
        y: clampValue(point.y - height / 2, contentSize.height - height),
      };
      // After a jump nothing visible is mounted yet, so that part cannot wait for the transition.
      setMountedArea({ left: offset.x, top: offset.y, width, height });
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

  // When the room shrinks, the scroll view moves back inside it before it reports the new offset.
  const clampedArea = {
    ...mountedArea,
    left: Math.min(mountedArea.left, Math.max(0, contentSize.width - mountedArea.width)),
    top: Math.min(mountedArea.top, Math.max(0, contentSize.height - mountedArea.height)),
  };

  return (
    <View ref={containerRef} collapsable={false} style={styles.container} onLayout={handleLayout}>
      <PanView ref={panViewRef} contentSize={contentSize} onScroll={handleScroll}>
        <MountedItems items={geometry.items} area={clampedArea} renderItem={renderItem} />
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
