import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Polygon, Stop } from 'react-native-svg';
import { Text } from '@/components/Text';
import { MEDAL_COLORS } from '@/constants/celebrationColors';
import { palette } from '@/constants/theme';

const TOOTH_COUNT = 20;

// The drawing is 100 units wide, with its origin at the centre.
const ROSETTE_POINTS = Array.from({ length: TOOTH_COUNT * 2 }, (_, index) => {
  const angle = (index * Math.PI) / TOOTH_COUNT;
  const distance = index % 2 === 0 ? 47 : 43;
  return `${distance * Math.sin(angle)},${distance * Math.cos(angle)}`;
}).join(' ');
const FLAME_PATH = 'M0-29c1 6 9 9 9 17a9 9 0 0 1-18 0c0-3 1-5 3-7c0 2 1 3 2 3c0-5 1-10 4-13z';
const FLAME_CORE_PATH = 'M0-16c2 3 4.5 4.5 4.5 7.5a4.5 4.5 0 0 1-9 0c0-3 3-4.5 4.5-7.5z';

interface MedalProps {
  dayCount: number;
  size: number;
  isEarned: boolean;
}

/** A streak medal. It is decorative; the text around it states the milestone. */
export function Medal({ dayCount, size, isEarned }: MedalProps): ReactNode {
  const gradientId = useId();
  const metal = isEarned ? MEDAL_COLORS.gold : MEDAL_COLORS.silver;
  const metalFill = `url(#${gradientId})`;
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={metal.light} />
            <Stop offset="0.45" stopColor={metal.base} />
            <Stop offset="1" stopColor={metal.dark} />
          </LinearGradient>
        </Defs>
        <Polygon
          points={ROSETTE_POINTS}
          fill={metalFill}
          stroke={metalFill}
          strokeWidth={5}
          strokeLinejoin="round"
        />
        <Circle
          r={37}
          fill={isEarned ? palette.orange : palette.slate}
          stroke={metal.light}
          strokeWidth={2}
        />
        <Circle r={33} fill="none" stroke={metal.base} strokeWidth={0.8} strokeDasharray="0.8 2.4" />
        <Path d={FLAME_PATH} fill={metal.base} />
        <Path d={FLAME_CORE_PATH} fill={metal.light} />
      </Svg>
      <Text
        weight="extraBold"
        color="onAccent"
        align="center"
        allowFontScaling={false}
        style={[styles.number, { top: size * 0.47, fontSize: size * 0.24, lineHeight: size * 0.3 }]}
      >
        {dayCount}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  number: { position: 'absolute', left: 0, right: 0 },
});
