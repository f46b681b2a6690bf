import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useNow';
import { useTranslation, type Translation } from '@/hooks/useTranslation';
import type { CalendarDate } from '@/utils/calendarDate';
import type { Goal } from '../goal';
import { formatGoalKind, formatTargetProgress, GOAL_APPEARANCE } from '../goalAppearance';
import { getCurrentStreak, getGoalStatus, getTargetPercent } from '../goalRules';
import { CheckInButton } from './CheckInButton';
import { CheckInGrid } from './CheckInGrid';
import { GoalHeading } from './GoalHeading';
import { GoalStatusBadge } from './GoalStatusBadge';

function formatProgress(translation: Translation, goal: Goal, today: CalendarDate): string {
  const { t, formatRelativeDate } = translation;
  if (goal.type === 'target') return formatTargetProgress(translation, goal);
  if (goal.dueDate !== null) return t('goals.dueOn', { date: formatRelativeDate(goal.dueDate, today) });
  return `${t('goals.bestStreak')}: ${t('goals.dayCount', { count: goal.bestStreak })}`;
}

export function GoalCard({ goal }: { goal: Goal }): ReactNode {
  const translation = useTranslation();
  const { t } = translation;
  const navigation = useAppNavigation();
  const today = useToday();
  const status = getGoalStatus(goal, today);
  const isActiveHabit = goal.type === 'habit' && !goal.archived;
  const streak = getCurrentStreak(goal, today);
  const percent = getTargetPercent(goal);
  const progressText = isActiveHabit
    ? t('goals.streak', { count: streak })
    : formatProgress(translation, goal, today);
  const statusText = status !== 'active' && t(`goals.statuses.${status}`);
  return (
    <Card>
      <Touchable
        label={[goal.title, formatGoalKind(translation, goal), progressText, statusText]
          .filter(Boolean)
          .join(', ')}
        onPress={() => navigation.navigate('GoalDetail', { goalId: goal.id })}
        style={styles.main}
      >
        <GoalHeading goal={goal} titleLineCount={2}>
          {isActiveHabit && (
            <View style={styles.streak}>
              <Text size="display">{streak}</Text>
              <Text size="micro" color="textSecondary">
                {t('goals.streakUnit')}
              </Text>
            </View>
          )}
          {goal.type === 'target' && <Text size="heading">{`${percent}%`}</Text>}
        </GoalHeading>
        {goal.type === 'target' && (
          <ProgressBar
            label={t('goals.progress')}
            progress={percent / 100}
            accent={GOAL_APPEARANCE.target.accent}
          />
        )}
        {isActiveHabit ? (
          <CheckInGrid goal={goal} today={today} />
        ) : (
          <Row gap="sm">
            <Text size="caption" weight="semibold" color="textSecondary" style={styles.progressText}>
              {progressText}
            </Text>
            <GoalStatusBadge status={status} />
          </Row>
        )}
      </Touchable>
      {isActiveHabit && <CheckInButton goal={goal} variant="secondary" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  main: { gap: spacing.md },
  streak: { alignItems: 'flex-end' },
  progressText: { flex: 1 },
});
