import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_TIMING = { duration: 110 };

export interface TouchableProps extends Omit<PressableProps, 'style' | 'aria-label' | 'accessibilityLabel'> {
  /** What a screen reader announces. */
  label: string;
  role?: Role;
  style?: StyleProp<ViewStyle>;
}

/** The base of every touch target: it has a role and a label, and shrinks while it is pressed. */
export function Touchable({ label, role = 'button', style, ...props }: TouchableProps): ReactNode {
  const scale = useSharedValue(1);
  const pressStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <AnimatedPressable
      {...props}
      role={role}
      aria-label={label}
      onPressIn={() => scale.set(withTiming(0.96, PRESS_TIMING))}
      onPressOut={() => scale.set(withTiming(1, PRESS_TIMING))}
      style={[style, props.disabled && styles.disabled, pressStyle]}
    />
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.45 },
});
