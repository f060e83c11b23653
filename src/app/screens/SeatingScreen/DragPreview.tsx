import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { AppText } from '../../components/AppText';
import type { Point } from '../../components/RoomGrid/geometry';
import { usePalette } from '../../contexts/PaletteContext';

const WIDTH = 140;
const FINGER_CLEARANCE = 56;

/** The dragged name, drawn above the finger so that the target seat stays visible. */
export const DragPreview = ({ name, dragPoint }: { name: string; dragPoint: SharedValue<Point> }): ReactNode => {
  const palette = usePalette();
  const position = useAnimatedStyle(() => ({
    transform: [{ translateX: dragPoint.get().x - WIDTH / 2 }, { translateY: dragPoint.get().y - FINGER_CLEARANCE }],
  }));

  return (
    <Animated.View style={[styles.preview, { backgroundColor: palette.accent }, position]}>
      <AppText variant="label" tone="onAccent" numberOfLines={1} style={styles.name}>
        {name}
      </AppText>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  preview: { position: 'absolute', top: 0, left: 0, width: WIDTH, padding: 9, borderRadius: 6, pointerEvents: 'none' },
  name: { textAlign: 'center' },
});
