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

/** A row of equally wide figures. */
export function StatTiles({ stats }: { stats: Stat[] }): ReactNode {
  return (
    <View style={styles.row}>
      {stats.map(({ label, value, icon, accent }) => (
        <Card key={label} accessible aria-label={`${label}: ${value}`} style={styles.tile}>
          <IconSquare icon={icon} accent={accent} size={34} />
          <View>
            <Text size="display" numberOfLines={1} adjustsFontSizeToFit>
              {value}
            </Text>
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
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1, gap: spacing.sm, padding: spacing.md },
});
