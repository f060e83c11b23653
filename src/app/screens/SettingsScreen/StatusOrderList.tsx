import ArrowUp from 'lucide-react-native/icons/arrow-up';
import GripHorizontal from 'lucide-react-native/icons/grip-horizontal';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { type MarkedStatus, STATUS_NAMES } from '../../../entities/status';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { StatusBadge } from '../../components/StatusBadge';
import { usePalette } from '../../contexts/PaletteContext';
import { MIN_TOUCH_SIZE } from '../../styles/metrics';

/** `offset` is the number of positions to move: negative is up. */
type MoveHandler = (status: MarkedStatus, offset: number) => Promise<unknown>;

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

const StatusOrderRow = ({
  status,
  index,
  onMove,
}: {
  status: MarkedStatus;
  index: number;
  onMove: MoveHandler;
}): ReactNode => {
  const palette = usePalette();
  const [rowHeight, setRowHeight] = useState(MIN_TOUCH_SIZE);
  const startY = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  const name = STATUS_NAMES[status];

  const dropRow = async (distance: number): Promise<void> => {
    await onMove(status, Math.round(distance / rowHeight));
    dragOffset.set(0);
  };

  // Absolute positions, because the gesture's translation omits the distance moved before it activates.
  const gesture = usePanGesture({
    minDistance: 2,
    onBegin: ({ absoluteY }) => {
      'worklet';
      startY.set(absoluteY);
    },
    onUpdate: ({ absoluteY }) => {
      'worklet';
      dragOffset.set(absoluteY - startY.get());
    },
    onDeactivate: ({ absoluteY, canceled }) => {
      'worklet';
      scheduleOnRN(dropRow, canceled ? 0 : absoluteY - startY.get());
    },
  });
  const dragStyle = useAnimatedStyle(() => ({
    zIndex: dragOffset.get() === 0 ? 0 : 1,
    transform: [{ translateY: dragOffset.get() }],
  }));

  const controls = (
    <View style={styles.controls}>
      {index > 0 && (
        <IconButton icon={ArrowUp} accessibilityLabel={`Move ${name} up`} onPress={() => onMove(status, -1)} />
      )}
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="group"
          aria-label={`Reorder ${name}, position ${index + 1}`}
          accessibilityActions={MOVE_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) => onMove(status, nativeEvent.actionName === 'moveUp' ? -1 : 1)}
          collapsable={false}
          style={styles.handle}
        >
          <GripHorizontal size={22} color={palette.secondary} />
        </View>
      </GestureDetector>
    </View>
  );

  return (
    <Animated.View
      style={[{ backgroundColor: palette.background }, dragStyle]}
      onLayout={({ nativeEvent }) => setRowHeight(nativeEvent.layout.height)}
    >
      <ListRow title={name} leading={<StatusBadge status={status} />} button={controls} />
    </Animated.View>
  );
};

export const StatusOrderList = ({ statuses, onMove }: { statuses: MarkedStatus[]; onMove: MoveHandler }): ReactNode =>
  statuses.map((status, index) => <StatusOrderRow key={status} status={status} index={index} onMove={onMove} />);

const styles = StyleSheet.create({
  controls: { flexDirection: 'row' },
  handle: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
