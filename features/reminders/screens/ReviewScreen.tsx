import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/Badge';
import { IconButton } from '@/components/IconButton';
import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { SectionTitle } from '@/components/SectionTitle';
import { SkeletonRows } from '@/components/SkeletonRows';
import { Text } from '@/components/Text';
import type { ScreenProps } from '@/constants/routes';
import { palette } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useNow';
import { useRuntime } from '@/hooks/useRuntime';
import { useTranslation } from '@/hooks/useTranslation';
import { addCalendarDays, type CalendarDate } from '@/utils/calendarDate';
import { StatTiles } from '../components/StatTiles';
import { WeekCompletionCard } from '../components/WeekCompletionCard';
import { DAYS_PER_WEEK, readWeekSummary, type StreakChange, type WeekSummary } from '../weekSummary';

/** Reads the summary again on return from a screen that may have changed it. */
function useWeekSummary(endDate: CalendarDate): WeekSummary | undefined {
  const runtime = useRuntime();
  const isFocused = useIsFocused();
  const [summary, setSummary] = useState<WeekSummary>();
  useEffect(() => {
    if (!isFocused) return undefined;
    let isCurrent = true;
    void readWeekSummary(runtime, endDate).then((result) => isCurrent && setSummary(result));
    return () => {
      isCurrent = false;
    };
  }, [endDate, isFocused, runtime]);
  return summary;
}

function StreakRow({ goal, previousStreak, streak }: StreakChange): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const difference = streak - previousStreak;
  return (
    <ListRow
      title={goal.title}
      subtitle={t('reminders.review.streakChange', { previous: previousStreak, count: streak })}
      leading={<IconSquare icon="fire" accent={palette.orange} size={38} variant="tinted" />}
      trailing={
        difference !== 0 &&
        (difference > 0 ? (
          <Badge tone="success" icon="trending-up" label={`+${difference}`} />
        ) : (
          <Badge tone="danger" icon="trending-down" label={`−${-difference}`} />
        ))
      }
      onPress={() => navigation.push('GoalDetail', { goalId: goal.id })}
    />
  );
}

function ReviewContent({ summary }: { summary: WeekSummary }): ReactNode {
  const { t, formatNumber } = useTranslation();
  const navigation = useAppNavigation();
  const { focusMin, doneTaskCount, streakChanges } = summary;
  const openGoals = (): void => navigation.popTo('Tabs', { screen: 'Planner', params: { section: 'goals' } });
  return (
    <>
      <WeekCompletionCard summary={summary} />
      <StatTiles
        stats={[
          {
            label: t('reminders.review.focusMinutes'),
            value: formatNumber(focusMin),
            icon: 'timer-outline',
            accent: palette.violet,
          },
          {
            label: t('reminders.review.tasksDone'),
            value: formatNumber(doneTaskCount),
            icon: 'check-all',
            accent: palette.green,
          },
        ]}
      />
      <SectionTitle
        title={t('reminders.review.streaks')}
        action={{ label: t('reminders.review.allGoals'), onPress: openGoals }}
      />
      {streakChanges.length === 0 ? (
        <Notice tone="neutral" icon="fire" message={t('reminders.review.noStreaks')} />
      ) : (
        <RowGroup>
          {streakChanges.map((change) => (
            <StreakRow key={change.goal.id} {...change} />
          ))}
        </RowGroup>
      )}
    </>
  );
}

export function ReviewScreen({ route, navigation }: ScreenProps<'Review'>): ReactNode {
  const { date } = route.params;
  const { t, formatDate } = useTranslation();
  const today = useToday();
  const summary = useWeekSummary(date);
  const nextDate = addCalendarDays(date, DAYS_PER_WEEK);
  const previousDate = addCalendarDays(date, -DAYS_PER_WEEK);
  const weekSwitcher = (
    <Row gap="sm">
      <IconButton
        icon="chevron-left"
        label={t('reminders.review.previousWeek')}
        onPress={() => navigation.setParams({ date: previousDate })}
      />
      <Text role="heading" size="heading" align="center" style={styles.week}>
        {`${formatDate(addCalendarDays(previousDate, 1), 'short')} – ${formatDate(date, 'short')}`}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t('reminders.review.nextWeek')}
        isDisabled={nextDate > today}
        onPress={() => navigation.setParams({ date: nextDate })}
      />
    </Row>
  );
  return (
    <Screen title={t('reminders.messages.reviewTitle')} toolbar={weekSwitcher}>
      <ScrollContent>{summary ? <ReviewContent summary={summary} /> : <SkeletonRows />}</ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  week: { flex: 1 },
});
