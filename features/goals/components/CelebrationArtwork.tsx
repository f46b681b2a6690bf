import { useEffect, useId, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { MEDAL_COLORS } from '@/constants/celebrationColors';
import { Confetti } from './Confetti';
import { Medal } from './Medal';

const RAY_COUNT = 14;
const MAX_MEDAL_SIZE = 210;
const MIN_HEIGHT = 200;

function getRimPoint(halfStepIndex: number): string {
  const angle = (halfStepIndex * Math.PI) / RAY_COUNT;
  return `${50 * Math.cos(angle)} ${50 * Math.sin(angle)}`;
}

const RAYS_PATH = Array.from(
  { length: RAY_COUNT },
  (_, index) => `M0 0L${getRimPoint(2 * index)}L${getRimPoint(2 * index + 1)}z`,
).join('');

/** The medal springs in before turning rays and confetti. It takes the height that the text leaves. */
export function CelebrationArtwork({ dayCount }: { dayCount: number }): ReactNode {
  const gradientId = useId();
  const [height, setHeight] = useState(MIN_HEIGHT);
  const medalSize = Math.min(MAX_MEDAL_SIZE, height * 0.6);
  const raysSize = medalSize * 3;
  const entrance = useSharedValue(0);
  const rotation = useSharedValue(0);
  useEffect(() => {
    entrance.set(withSpring(1, { mass: 1, damping: 9, stiffness: 110 }));
    rotation.set(withRepeat(withTiming(360, { duration: 40_000, easing: Easing.linear }), -1));
  }, [entrance, rotation]);
  const raysStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, entrance.get()),
    transform: [{ rotate: `${rotation.get()}deg` }],
  }));
  const medalStyle = useAnimatedStyle(() => ({
    transform: [{ scale: entrance.get() }, { rotate: `${(1 - entrance.get()) * -40}deg` }],
  }));
  return (
    <View
      aria-hidden
      style={styles.area}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <Animated.View style={[styles.layer, raysStyle]}>
        <Svg width={raysSize} height={raysSize} viewBox="-50 -50 100 100">
          <Defs>
            <RadialGradient id={gradientId} cx={0} cy={0} fx={0} fy={0} r={50} gradientUnits="userSpaceOnUse">
              <Stop offset="0.2" stopColor={MEDAL_COLORS.gold.light} stopOpacity={0.45} />
              <Stop offset="1" stopColor={MEDAL_COLORS.gold.light} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Path d={RAYS_PATH} fill={`url(#${gradientId})`} />
          <Circle r={20} fill={MEDAL_COLORS.gold.light} fillOpacity={0.22} />
        </Svg>
      </Animated.View>
      <Confetti />
      <Animated.View style={[styles.layer, medalStyle]}>
        <Medal isEarned dayCount={dayCount} size={medalSize} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, minHeight: MIN_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  layer: { position: 'absolute' },
});
