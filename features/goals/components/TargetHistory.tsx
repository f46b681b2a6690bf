import { useState, type ReactNode } from 'react';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionTitle } from '@/components/SectionTitle';
import { useToday } from '@/hooks/useNow';
import { useRecord } from '@/hooks/useRecords';
import { useTranslation } from '@/hooks/useTranslation';
import { getMonthStart, type CalendarDate } from '@/utils/calendarDate';
import { checkInCollection, getCheckInKey, type Goal } from '../goal';
import { formatAmount } from '../goalAppearance';
import { useGoalActions } from '../useGoalActions';
import { CheckInCalendar } from './CheckInCalendar';

interface TargetHistoryProps {
  goal: Goal;
  onDatePress(date: CalendarDate): void;
}

/** A calendar, and below it the check-ins of the month shown, newest first. */
export function TargetHistory({ goal, onDatePress }: TargetHistoryProps): ReactNode {
  const translation = useTranslation();
  const { t, formatDate, formatRelativeDate } = translation;
  const today = useToday();
  const [month, setMonth] = useState(getMonthStart(today));
  const { removeCheckIn } = useGoalActions(goal);
  const { record = [] } = useRecord(checkInCollection, getCheckInKey(goal.id, month));
  const checkIns = [...record].sort((first, second) => first.date.localeCompare(second.date)).reverse();
  return (
    <>
      <CheckInCalendar
        goal={goal}
        month={month}
        onMonthChange={setMonth}
        hint={t('goals.targetCalendarHint')}
        onDatePress={onDatePress}
      />
      {checkIns.length > 0 && (
        <>
          <SectionTitle title={t('goals.monthCheckIns', { month: formatDate(month, 'month') })} />
          <RowGroup>
            {checkIns.map((checkIn) => {
              const amount = formatAmount(translation, checkIn.amount, goal);
              const date = formatRelativeDate(checkIn.date, today);
              const removeButton = (
                <IconButton
                  icon="trash-can-outline"
                  label={t('goals.removeCheckIn', { amount, date })}
                  onPress={() => removeCheckIn(checkIn)}
                />
              );
              return (
                <ListRow
                  key={checkIn.id}
                  title={`+${amount}`}
                  subtitle={date}
                  control={!goal.archived && removeButton}
                />
              );
            })}
          </RowGroup>
        </>
      )}
    </>
  );
}
