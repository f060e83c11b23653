import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Chip } from '../../components/Chip';
import type { Point } from '../../components/RoomGrid/geometry';

type Props = {
  name: string;
  isSelected: boolean;
  /** Receives the finger's absolute position during a drag. */
  dragPoint: SharedValue<Point>;
  onPress: () => void;
  onDragStart: () => void;
  /** `dropPoint` is null if the system cancelled the gesture. */
  onDragEnd: (dropPoint: Point | null) => void;
};

const DRAG_THRESHOLD = 8;

/** A vertical movement starts a drag. A horizontal one is left to the list of chips. */
export const StudentChip = ({ name, isSelected, dragPoint, onPress, onDragStart, onDragEnd }: Props): ReactNode => {
  const gesture = usePanGesture({
    activeOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onActivate: ({ absoluteX, absoluteY }) => {
      'worklet';
      dragPoint.set({ x: absoluteX, y: absoluteY });
      scheduleOnRN(onDragStart);
    },
    onUpdate: ({ absoluteX, absoluteY }) => {
      'worklet';
      dragPoint.set({ x: absoluteX, y: absoluteY });
    },
    onDeactivate: ({ absoluteX, absoluteY, canceled }) => {
      'worklet';
      scheduleOnRN(onDragEnd, canceled ? null : { x: absoluteX, y: absoluteY });
    },
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-x">
      <View collapsable={false} style={styles.chip}>
        <Chip label={name} isSelected={isSelected} onPress={onPress} />
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({ chip: { maxWidth: 200 } });
