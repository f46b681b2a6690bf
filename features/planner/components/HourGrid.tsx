import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { radius, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import type { TimeRange } from '../block';
import { findFreeMinute } from '../freeTime';
import type { TimeScale } from '../timeScale';

export const HOUR_LABEL_WIDTH = 66;
const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

interface HourGridProps {
  blocks: readonly TimeRange[];
  getOffset: TimeScale;
  onAddBlock(startMin: number): void;
}

/** The hour lines. An hour with free time is a button that adds a block at its first free minute. */
export function HourGrid({ blocks, getOffset, onAddBlock }: HourGridProps): ReactNode {
  const { colors } = useTheme();
  const { t, formatHour, formatTime } = useTranslation();
  return HOURS.map((hour) => {
    const [startMin, endMin] = [hour * 60, (hour + 1) * 60];
    const freeMin = findFreeMinute(blocks, startMin);
    const top = getOffset(startMin);
    return (
      <View key={hour} style={[styles.hour, { top, height: getOffset(endMin) - top }]}>
        <Text
          aria-hidden
          size="micro"
          color="textSecondary"
          align="right"
          maxFontSizeMultiplier={1.15}
          style={styles.label}
        >
          {formatHour(hour)}
        </Text>
        <View style={[styles.slot, { borderColor: colors.border }]}>
          {/* An empty slot has nothing for Touchable to shrink, so it is tinted while pressed. */}
          {freeMin < endMin && (
            <Pressable
              role="button"
              aria-label={t('planner.day.addBlockAt', { time: formatTime(freeMin) })}
              onPress={() => onAddBlock(freeMin)}
              style={({ pressed }) => [styles.button, pressed && { backgroundColor: colors.primaryTint }]}
            />
          )}
        </View>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  hour: { position: 'absolute', left: 0, right: 0, flexDirection: 'row' },
  label: { width: HOUR_LABEL_WIDTH, marginTop: -7, paddingRight: spacing.sm + 2 },
  slot: { flex: 1, borderTopWidth: 1 },
  button: { flex: 1, borderRadius: radius.md },
});
