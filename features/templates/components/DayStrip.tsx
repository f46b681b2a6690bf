import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { MINUTES_PER_DAY } from '@/utils/calendarDate';
import type { TemplateBlock } from '../template';

const toPercent = (durationMin: number): `${number}%` => `${(100 * durationMin) / MINUTES_PER_DAY}%`;

/** A template's 24 hours as one bar, which shows the shape of its day at a glance. */
export function DayStrip({ blocks }: { blocks: readonly TemplateBlock[] }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.fill }]}>
      {blocks.map(({ startMin, endMin, color }, index) => (
        <View
          key={index}
          style={[
            styles.block,
            {
              left: toPercent(startMin),
              width: toPercent(endMin - startMin),
              backgroundColor: color,
              borderColor: colors.card,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radius.full, overflow: 'hidden' },
  block: { position: 'absolute', top: 0, bottom: 0, borderRightWidth: 1 },
});
