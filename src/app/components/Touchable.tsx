import { type ReactNode, useRef } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE } from '../styles/metrics';

export type TouchableProps = Omit<PressableProps, 'style' | 'onPress'> & {
  accessibilityLabel: string;
  /** If it returns a promise, further presses are ignored until that settles, so a double tap acts once. */
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
};

export const Touchable = ({ accessibilityLabel, onPress, style, ...props }: TouchableProps): ReactNode => {
  const isRunningRef = useRef(false);

  const handlePress = async (): Promise<void> => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    try {
      await onPress();
    } finally {
      isRunningRef.current = false;
    }
  };

  return (
    <Pressable
      role="button"
      {...props}
      aria-label={accessibilityLabel}
      onPress={handlePress}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
};

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.55 },
  disabled: { opacity: 0.4 },
});
