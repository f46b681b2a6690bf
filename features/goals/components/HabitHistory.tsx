import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { Row } from '@/components/Row';
import { Divider } from '@/components/RowGroup';
import { SectionTitle } from '@/components/SectionTitle';
import { Text } from '@/components/Text';
import { spacing } from '@/constants/theme';
import { useToday } from '@/hooks/useNow';
import { useTranslation } from '@/hooks/useTranslation';
import { getMonthStart, type CalendarDate } from '@/utils/calendarDate';
import type { Goal, StreakRun } from '../goal';
import { GOAL_APPEARANCE } from '../goalAppearance';
import { findStreakRuns, getRunLength } from '../streaks';
import { useGoalActions } from '../useGoalActions';
import { useCheckIns } from '../useGoals';
import { CheckInCalendar } from './CheckInCalendar';
import { MedalRow } from './MedalRow';

const MAX_SHOWN_RUN_COUNT = 8;

export function HabitHistory({ goal }: { goal: Goal }): ReactNode {
  const { t, formatNumber } = useTranslation();
  const [month, setMonth] = useState(getMonthStart(useToday()));
  const { addCheckIn, removeCheckIn } = useGoalActions(goal);
  const runs = findStreakRuns(useCheckIns(goal.id).map(({ date }) => date));
  const shownRuns = runs.slice(-MAX_SHOWN_RUN_COUNT).reverse();
  return (
    <>
      <Card>
        <Row style={styles.statistics}>
          <Statistic label={t('goals.bestStreak')} value={t('goals.dayCount', { count: goal.bestStreak })} />
          <Statistic label={t('goals.checkInCount')} value={formatNumber(goal.currentValue)} />
        </Row>
        <Divider />
        <MedalRow streakDayCount={goal.bestStreak} size={60} />
      </Card>
      <CheckInCalendar
        goal={goal}
        month={month}
        onMonthChange={setMonth}
        hint={t('goals.habitCalendarHint')}
        onDatePress={(date, hasCheckIn) => (hasCheckIn ? removeCheckIn({ date }) : addCheckIn(date))}
      />
      {shownRuns.length > 0 && (
        <>
          <SectionTitle title={t('goals.streakHistory')} />
          <Card>
            {shownRuns.map((run) => (
              <RunBar key={run.startDate} run={run} bestStreak={goal.bestStreak} />
            ))}
          </Card>
        </>
      )}
    </>
  );
}

function Statistic({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible aria-label={`${label}, ${value}`} style={styles.fill}>
      <Text size="title" align="center">
        {value}
      </Text>
      <Text size="caption" color="textSecondary" align="center">
        {label}
      </Text>
    </View>
  );
}

function RunBar({ run, bestStreak }: { run: StreakRun; bestStreak: number }): ReactNode {
  const { t, formatDate } = useTranslation();
  const year = useToday().slice(0, 4);
  const formatRunDate = (date: CalendarDate): string =>
    formatDate(date, date.startsWith(year) ? 'short' : 'shortWithYear');
  const count = getRunLength(run);
  const range = (count === 1 ? [run.startDate] : [run.startDate, run.endDate]).map(formatRunDate).join(' – ');
  return (
    <View style={styles.run}>
      <Row>
        <Text size="caption" color="textSecondary" style={styles.fill}>
          {range}
        </Text>
        <Text size="caption" weight="bold">
          {t('goals.dayCount', { count })}
        </Text>
      </Row>
      <ProgressBar label={range} progress={count / bestStreak} accent={GOAL_APPEARANCE.habit.accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  statistics: { alignItems: 'flex-start' },
  run: { gap: spacing.xs },
});
