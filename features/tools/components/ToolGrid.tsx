import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableCard } from '@/components/Card';
import { IconSquare } from '@/components/IconSquare';
import { Text } from '@/components/Text';
import { spacing } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';
import { CATEGORY_ACCENTS, type HubEntry } from '../hubEntries';

interface ToolGridProps {
  entries: HubEntry[];
  onPress(entry: HubEntry): void;
}

export function ToolGrid({ entries, onPress }: ToolGridProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.grid}>
      {entries.map((entry) => (
        <View key={entry.id} style={styles.cell}>
          <TouchableCard
            label={t(`tools.catalog.${entry.id}.title`)}
            accessibilityHint={t(`tools.catalog.${entry.id}.description`)}
            onPress={() => onPress(entry)}
            style={styles.tile}
          >
            <IconSquare icon={entry.icon} accent={CATEGORY_ACCENTS[entry.category]} size={40} />
            <Text size="caption" weight="semibold" align="center">
              {t(`tools.catalog.${entry.id}.name`)}
            </Text>
          </TouchableCard>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: 2,
  },
});
