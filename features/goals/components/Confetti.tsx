import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { CONFETTI_COLORS } from '@/constants/celebrationColors';

const PIECE_COUNT = 44;
// Turning by this angle from one piece to the next spreads any number of pieces evenly.
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const SHAPE_PATHS = [
  'M6 2h8v16h-8z',
  'M10 4a6 6 0 1 0 0 12a6 6 0 1 0 0-12z',
  'M10 0l3 7l7 3l-7 3l-3 7l-3-7l-7-3l7-3z',
  'M10 3l8 14h-16z',
  'M0 9q5-9 10-1t10-1v5q-5 9-10 1t-10 1z',
];

/** Pieces burst from the centre of the parent and stay afloat, so the picture is complete with reduced motion. */
export function Confetti(): ReactNode {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const burst = useSharedValue(0);
  const sway = useSharedValue(0);
  useEffect(() => {
    burst.set(withDelay(200, withTiming(1, { duration: 1500, easing: Easing.out(Easing.exp) })));
    sway.set(withRepeat(withTiming(2 * Math.PI, { duration: 5000, easing: Easing.linear }), -1));
  }, [burst, sway]);
  return (
    <View aria-hidden style={styles.area} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <Piece key={index} index={index} width={size.width} height={size.height} burst={burst} sway={sway} />
      ))}
    </View>
  );
}

interface PieceProps {
  index: number;
  width: number;
  height: number;
  burst: SharedValue<number>;
  sway: SharedValue<number>;
}

function Piece({ index, width, height, burst, sway }: PieceProps): ReactNode {
  const angle = index * GOLDEN_ANGLE;
  const distance = 0.3 + (0.22 * index) / PIECE_COUNT;
  const [x, y] = [Math.cos(angle) * distance * width * 1.1, Math.sin(angle) * distance * height * 0.9];
  const pieceSize = 10 + (index % 4) * 3;
  const motionStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, burst.get() * 4),
    transform: [
      { translateX: x * burst.get() },
      { translateY: y * burst.get() + 6 * Math.sin(sway.get() + angle) },
      { rotate: `${angle + burst.get() * 7 + 0.5 * Math.cos(sway.get() + angle)}rad` },
    ],
  }));
  return (
    <Animated.View style={[styles.piece, motionStyle]}>
      <Svg width={pieceSize} height={pieceSize} viewBox="0 0 20 20">
        <Path
          d={SHAPE_PATHS[index % SHAPE_PATHS.length]}
          fill={CONFETTI_COLORS[index % CONFETTI_COLORS.length]}
        />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  area: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  piece: { position: 'absolute' },
});
