import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { IconSquare } from '@/components/IconSquare';
import { Text } from '@/components/Text';
import type { IconName } from '@/constants/icons';
import { spacing } from '@/constants/theme';

interface Stat {
  label: string;
  value: string;
  icon: IconName;
  /** A `palette` colour. */
  accent: string;
}

/** A row of figures. A tile wraps to the next line before a word of its label would break. */
export function StatTiles({ stats }: { stats: Stat[] }): ReactNode {
  const minWidth = `${100 / stats.length - 5}%` as const;
  return (
    <View style={styles.row}>
      {stats.map(({ label, value, icon, accent }) => (
        <Card key={label} accessible aria-label={`${label}: ${value}`} style={[styles.tile, { minWidth }]}>
          <IconSquare icon={icon} accent={accent} size={34} />
          <View>
            <Text size="display">{value}</Text>
            <Text size="caption" color="textSecondary">
              {label}
            </Text>
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, gap: spacing.sm, padding: spacing.md },
});
