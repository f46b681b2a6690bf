import { useState, type ReactNode } from 'react';
import { MonthCalendar } from '@/components/MonthCalendar';
import { SectionTitle } from '@/components/SectionTitle';
import { Text } from '@/components/Text';
import { useTranslation } from '@/hooks/useTranslation';
import { getMonthStart, type CalendarDate } from '@/utils/calendarDate';
import type { Goal } from '../goal';
import { GOAL_APPEARANCE } from '../goalAppearance';
import { useGoalActions } from '../useGoalActions';

/** Shows a milestone's due date and moves it to the day that is pressed. */
export function DueDateCalendar({ goal, dueDate }: { goal: Goal; dueDate: CalendarDate }): ReactNode {
  const { t } = useTranslation();
  const { moveDueDate } = useGoalActions(goal);
  const [month, setMonth] = useState(getMonthStart(dueDate));
  return (
    <>
      <SectionTitle title={t('goals.fields.dueDate')} />
      <MonthCalendar
        month={month}
        onMonthChange={setMonth}
        markedDates={new Set([dueDate])}
        markLabel={t('goals.fields.dueDate')}
        markAccent={GOAL_APPEARANCE.milestone.accent}
        onDatePress={moveDueDate}
      />
      <Text size="caption" color="textSecondary" align="center">
        {t('goals.milestoneCalendarHint')}
      </Text>
    </>
  );
}
