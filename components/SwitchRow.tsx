import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { radius } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, which makes the touch target large enough. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  const track = (
    <View style={[styles.track, { backgroundColor: isOn ? colors.primaryFill : colors.outline }]}>
      <Animated.View style={[styles.thumb, { backgroundColor: colors.onAccent }, thumbStyle]} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <ListRow {...rowProps} trailing={track} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radius.full,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radius.full },
});
