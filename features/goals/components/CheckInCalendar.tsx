import type { ReactNode } from 'react';
import { MonthCalendar } from '@/components/MonthCalendar';
import { Notice } from '@/components/Notice';
import { SectionTitle } from '@/components/SectionTitle';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { useToday } from '@/hooks/useNow';
import { useCollection, useRecord } from '@/hooks/useRecords';
import { useTranslation } from '@/hooks/useTranslation';
import type { CalendarDate } from '@/utils/calendarDate';
import { checkInCollection, getCheckInKey, type Goal } from '../goal';
import { GOAL_APPEARANCE } from '../goalAppearance';

interface CheckInCalendarProps {
  goal: Goal;
  month: CalendarDate;
  onMonthChange(month: CalendarDate): void;
  hint: string;
  onDatePress(date: CalendarDate, hasCheckIn: boolean): void;
}

export function CheckInCalendar({ goal, hint, onDatePress, ...monthProps }: CheckInCalendarProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const collection = useCollection(checkInCollection);
  const key = getCheckInKey(goal.id, monthProps.month);
  const { record: checkIns = [], isUnreadable } = useRecord(checkInCollection, key);
  const markedDates = new Set(checkIns.map(({ date }) => date));
  return (
    <>
      <SectionTitle title={t('goals.calendar')} />
      {isUnreadable && (
        <Notice
          tone="warning"
          message={t('goals.unreadableMonth')}
          action={{ label: t('goals.restartMonth'), onPress: () => collection.setAside(key) }}
        />
      )}
      <MonthCalendar
        {...monthProps}
        markedDates={markedDates}
        markLabel={t('goals.checkedIn')}
        markAccent={GOAL_APPEARANCE[goal.type].accent}
        maximumDate={today}
        onDatePress={(date) =>
          goal.archived
            ? showToast({ message: t('goals.archivedNote') })
            : onDatePress(date, markedDates.has(date))
        }
      />
      {!goal.archived && (
        <Text size="caption" color="textSecondary" align="center">
          {hint}
        </Text>
      )}
    </>
  );
}
