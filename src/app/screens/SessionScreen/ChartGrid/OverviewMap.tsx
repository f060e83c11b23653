import { type ReactNode, useMemo } from 'react';
import { type GestureResponderEvent, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { groupItems } from '../../../../entities/collections';
import type { Frame, Point, Size } from '../../../components/RoomGrid/geometry';
import { usePalette } from '../../../contexts/PaletteContext';
import type { ChartCache } from '../../../queries/createChartCache';
import { GUTTER, MIN_TOUCH_SIZE } from '../../../styles/metrics';
import { OverviewRow } from './OverviewRow';
import type { OccupiedSeat } from './useChartSeats';

type Props = {
  cache: ChartCache;
  seats: OccupiedSeat[];
  roomSize: Size;
  viewport: SharedValue<Frame>;
  /** `point` is in the room's coordinates. */
  onJump: (point: Point) => void;
};

const MAX_HEIGHT_FRACTION = 0.11;

export const OverviewMap = ({ cache, seats, roomSize, viewport, onJump }: Props): ReactNode => {
  const palette = usePalette();
  const windowSize = useWindowDimensions();
  const scale = Math.min(
    (windowSize.width - 4 * GUTTER) / roomSize.width,
    (windowSize.height * MAX_HEIGHT_FRACTION) / roomSize.height,
  );
  // A very flat or narrow room is stretched to a size that a thumb can hit.
  const scaleX = Math.max(scale, MIN_TOUCH_SIZE / roomSize.width);
  const scaleY = Math.max(scale, MIN_TOUCH_SIZE / roomSize.height);
  const mapSize = { width: roomSize.width * scaleX, height: roomSize.height * scaleY };

  const rows = useMemo(() => {
    const roomSeats = seats.filter(({ frame }) => frame.top < roomSize.height);
    return [...groupItems(roomSeats, ({ frame }) => frame.top)];
  }, [seats, roomSize]);

  const viewportStyle = useAnimatedStyle(() => {
    const { left, top, width, height } = viewport.get();
    return {
      width: width * scaleX,
      height: Math.max(0, Math.min(height, roomSize.height - top)) * scaleY,
      transform: [{ translateX: left * scaleX }, { translateY: top * scaleY }],
    };
  });

  const jumpToTouch = ({ nativeEvent }: GestureResponderEvent): void =>
    onJump({ x: nativeEvent.locationX / scaleX, y: nativeEvent.locationY / scaleY });

  return (
    <View style={[styles.band, { backgroundColor: palette.raised }]}>
      <View
        accessible
        tabIndex={0}
        role="img"
        aria-label="Overview map of the room"
        style={[styles.map, mapSize]}
        onStartShouldSetResponder={() => true}
        onResponderGrant={jumpToTouch}
      >
        <Svg {...mapSize} viewBox={`0 0 ${roomSize.width} ${roomSize.height}`} preserveAspectRatio="none">
          {rows.map(([top, rowSeats]) => (
            <OverviewRow key={top} cache={cache} seats={rowSeats} />
          ))}
        </Svg>
        <Animated.View
          testID="overview-viewport"
          style={[styles.viewport, { borderColor: palette.accent }, viewportStyle]}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  band: { alignItems: 'center', paddingVertical: 6 },
  // Touch locations are relative to the touched view, so the children must not receive touches.
  map: { overflow: 'hidden', pointerEvents: 'box-only' },
  viewport: { position: 'absolute', top: 0, left: 0, borderRadius: 3, borderWidth: 2 },
});
