import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ProgressRing } from '@/components/ProgressRing';
import { Row } from '@/components/Row';
import { Divider } from '@/components/RowGroup';
import { Text } from '@/components/Text';
import { spacing } from '@/constants/theme';
import { useToday } from '@/hooks/useNow';
import { useTranslation, type Translation } from '@/hooks/useTranslation';
import { countDaysBetween, toCalendarDate, type CalendarDate } from '@/utils/calendarDate';
import type { Goal } from '../goal';
import { formatAmount, formatTargetProgress, GOAL_APPEARANCE } from '../goalAppearance';
import { getCurrentStreak, getGoalStatus, getTargetPercent } from '../goalRules';
import { getNextMilestone } from '../streaks';
import { GoalHeading } from './GoalHeading';
import { GoalStatusBadge } from './GoalStatusBadge';

interface Summary {
  /** From 0 to 1. */
  progress: number;
  /** The text inside the ring. Without it the ring shows the goal's icon. */
  ringText?: string;
  headline: string;
  detail: string;
}

function summarizeHabit({ t }: Translation, goal: Goal, today: CalendarDate): Summary {
  const streak = getCurrentStreak(goal, today);
  if (streak === 0)
    return { progress: 0, ringText: '0', headline: t('goals.noStreak'), detail: t('goals.startStreak') };
  const milestone = getNextMilestone(streak);
  return {
    progress: milestone ? streak / milestone : 1,
    ringText: String(streak),
    headline: t('goals.streak', { count: streak }),
    detail: milestone
      ? t('goals.nextMilestone', { count: milestone - streak, milestone })
      : t('goals.allMilestones'),
  };
}

function summarizeTarget(translation: Translation, goal: Goal): Summary {
  const { t } = translation;
  const percent = getTargetPercent(goal);
  const amount = formatAmount(translation, (goal.targetValue ?? 0) - goal.currentValue, goal);
  return {
    progress: percent / 100,
    ringText: `${percent}%`,
    headline: formatTargetProgress(translation, goal),
    detail: goal.achieved ? t('goals.targetReached') : t('goals.remaining', { amount }),
  };
}

/** The ring shows how much of the time from creation to the due date has passed. */
function summarizeMilestone({ t, formatDate }: Translation, goal: Goal, today: CalendarDate): Summary {
  const dueDate = goal.dueDate ?? today;
  const detail = t('goals.dueOn', { date: formatDate(dueDate, 'shortWithYear') });
  const remainingDayCount = countDaysBetween(today, dueDate);
  if (goal.achieved) return { progress: 1, detail, headline: t('goals.milestoneDone') };
  if (remainingDayCount === 0) return { progress: 1, detail, headline: t('goals.dueToday') };
  if (remainingDayCount < 0)
    return { progress: 1, detail, headline: t('goals.daysOverdue', { count: -remainingDayCount }) };
  const elapsedDayCount = Math.max(0, countDaysBetween(toCalendarDate(new Date(goal.createdAt)), today));
  return {
    progress: elapsedDayCount / (elapsedDayCount + remainingDayCount),
    headline: t('goals.daysLeft', { count: remainingDayCount }),
    detail,
  };
}

const SUMMARIZERS = { habit: summarizeHabit, target: summarizeTarget, milestone: summarizeMilestone };
const RING_COLORS = {
  active: 'primary',
  overdue: 'danger',
  achieved: 'success',
  archived: 'outline',
} as const;

export function GoalSummaryCard({ goal }: { goal: Goal }): ReactNode {
  const today = useToday();
  const { progress, ringText, headline, detail } = SUMMARIZERS[goal.type](useTranslation(), goal, today);
  const status = getGoalStatus(goal, today);
  const color = RING_COLORS[status];
  return (
    <Card>
      <GoalHeading goal={goal} />
      <Divider />
      <Row gap="lg">
        <ProgressRing progress={progress} size={96} thickness={9} color={color}>
          {ringText === undefined ? (
            <Icon name={goal.achieved ? 'trophy' : GOAL_APPEARANCE[goal.type].icon} size={34} color={color} />
          ) : (
            <Text size="title" maxFontSizeMultiplier={1.1}>
              {ringText}
            </Text>
          )}
        </ProgressRing>
        <View style={styles.texts}>
          <Text size="heading">{headline}</Text>
          <Text size="caption" color="textSecondary">
            {detail}
          </Text>
          <GoalStatusBadge status={status} />
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
});
