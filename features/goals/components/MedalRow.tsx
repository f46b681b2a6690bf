import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/Row';
import { useTranslation } from '@/hooks/useTranslation';
import { STREAK_MILESTONES } from '../streaks';
import { Medal } from './Medal';

/** Shows every milestone; those up to `streakDayCount` are earned. */
export function MedalRow({ streakDayCount, size }: { streakDayCount: number; size: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="sm" style={styles.row}>
      {STREAK_MILESTONES.map((count) => {
        const isEarned = streakDayCount >= count;
        return (
          <View
            key={count}
            accessible
            role="img"
            aria-label={t(isEarned ? 'goals.milestoneReached' : 'goals.milestoneAhead', { count })}
            style={!isEarned && styles.unearned}
          >
            <Medal dayCount={count} size={size} isEarned={isEarned} />
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-around' },
  unearned: { opacity: 0.6 },
});
