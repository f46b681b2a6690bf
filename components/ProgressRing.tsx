import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  size: number;
  thickness: number;
  color?: ColorName;
  trackColor?: ColorName;
  /** The value as text, which is what a screen reader announces. */
  children: ReactNode;
}

export function ProgressRing({
  progress,
  size,
  thickness,
  color = 'primary',
  trackColor = 'fill',
  children,
}: ProgressRingProps): ReactNode {
  const { colors } = useTheme();
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - thickness) / 2,
    strokeWidth: thickness,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * circle.r;
  const shownProgress = useSharedValue(0);
  useEffect(() => shownProgress.set(withTiming(progress, { duration: 600 })), [progress, shownProgress]);
  const arcProps = useAnimatedProps(() => ({ strokeDashoffset: circumference * (1 - shownProgress.get()) }));
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors[trackColor]} />
          {progress > 0 && (
            <AnimatedCircle
              {...circle}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={circumference}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
