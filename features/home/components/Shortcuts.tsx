import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableCard } from '@/components/Card';
import { IconSquare } from '@/components/IconSquare';
import { Text } from '@/components/Text';
import type { IconName } from '@/constants/icons';
import { palette, spacing } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTranslation } from '@/hooks/useTranslation';

interface TileProps {
  label: string;
  icon: IconName;
  accent: string;
  isLarge?: boolean;
  onPress(): void;
}

function Tile({ label, icon, accent, isLarge, onPress }: TileProps): ReactNode {
  return (
    <TouchableCard
      label={label}
      onPress={() => onPress()}
      style={isLarge ? styles.largeTile : styles.smallTile}
    >
      <IconSquare icon={icon} accent={accent} size={isLarge ? 56 : 34} />
      <Text weight="semibold" style={styles.label}>
        {label}
      </Text>
    </TouchableCard>
  );
}

export function Shortcuts(): ReactNode {
  const navigation = useAppNavigation();
  const { t } = useTranslation();
  return (
    <View style={styles.grid}>
      <View style={styles.narrowColumn}>
        <Tile
          isLarge
          label={t('home.focus')}
          icon="timer-outline"
          accent={palette.violet}
          onPress={() => navigation.navigate('Focus')}
        />
      </View>
      <View style={styles.wideColumn}>
        <Tile
          label={t('home.dayPlanner')}
          icon="calendar-clock-outline"
          accent={palette.teal}
          onPress={() => navigation.navigate('Tabs', { screen: 'Planner', params: { section: 'day' } })}
        />
        <Tile
          label={t('home.inbox')}
          icon="inbox-outline"
          accent={palette.pink}
          onPress={() => navigation.navigate('Inbox')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', gap: spacing.sm + 2 },
  narrowColumn: { flex: 2 },
  wideColumn: { flex: 3, gap: spacing.sm + 2 },
  largeTile: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  smallTile: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  label: { flexShrink: 1 },
});
