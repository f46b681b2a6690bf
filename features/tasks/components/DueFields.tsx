import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ChoiceChips } from '@/components/Chip';
import { DateField, TimeField } from '@/components/PickerField';
import { Row } from '@/components/Row';
import { useNow } from '@/hooks/useNow';
import { useTranslation } from '@/hooks/useTranslation';
import { addCalendarDays, getMinuteOfDay, toCalendarDate, type CalendarDate } from '@/utils/calendarDate';
import { changeDueDate, changeDueTime } from '../taskForm';

interface DueFieldsProps {
  dueAt: string | null;
  onChange(dueAt: string | null): void;
}

export function DueFields({ dueAt, onChange }: DueFieldsProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow('minute');
  const today = toCalendarDate(now);
  const dueInstant = dueAt === null ? undefined : new Date(dueAt);
  const dueDate = dueInstant && toCalendarDate(dueInstant);
  const changeDate = (date: CalendarDate | null): void => onChange(date && changeDueDate(dueAt, date, now));
  return (
    <>
      <Row gap="sm" style={styles.fields}>
        <DateField
          label={t('tasks.fields.dueDate')}
          value={dueDate}
          onChange={changeDate}
          style={styles.field}
        />
        <TimeField
          label={t('tasks.fields.dueTime')}
          value={dueInstant && getMinuteOfDay(dueInstant)}
          onChange={(minuteOfDay) => onChange(changeDueTime(dueAt, minuteOfDay, now))}
          style={styles.field}
        />
      </Row>
      <ChoiceChips
        choices={[
          { value: today, label: t('common.today') },
          { value: addCalendarDays(today, 1), label: t('common.tomorrow') },
          { value: null, label: t('tasks.noDate') },
        ]}
        value={dueDate ?? null}
        onChange={changeDate}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start', flexWrap: 'wrap' },
  field: { flexGrow: 1, minWidth: '45%' },
});
