import type { ReactNode } from 'react';
import { Field } from '@/components/Field';
import { SegmentedControl } from '@/components/SegmentedControl';
import { WeekdayField } from '@/components/WeekdayField';
import { useTranslation, type Translation } from '@/hooks/useTranslation';
import { toCalendarDate } from '@/utils/calendarDate';
import {
  createRecurrence,
  findNextOccurrence,
  findOccurrenceFrom,
  FREQUENCIES,
  SHORTEST_MONTH_DAY_COUNT,
  type Frequency,
  type Recurrence,
} from '../recurrence';

const CHOICES = ['never', ...FREQUENCIES] as const;

interface RecurrenceFieldsProps {
  dueAt: string;
  recurrence: Recurrence | null;
  error?: string;
  onChange(recurrence: Recurrence | null): void;
}

/** Lists the first three dates, which shows the effect of a rule more plainly than a description of it. */
function describeDates({ t, formatDate }: Translation, recurrence: Recurrence): string | undefined {
  if (recurrence.weekdays.length === 0) return undefined;
  const first = findOccurrenceFrom(recurrence, recurrence.date);
  const second = findNextOccurrence(first);
  const dates = [first, second, findNextOccurrence(second)].map((occurrence) =>
    formatDate(occurrence.recurrence.date, 'short'),
  );
  const text = t('tasks.repeat.dates', { dates: dates.join(', ') });
  const hasShortMonths =
    recurrence.frequency === 'monthly' && recurrence.dayOfMonth > SHORTEST_MONTH_DAY_COUNT;
  return hasShortMonths ? `${text}\n${t('tasks.repeat.shortMonth')}` : text;
}

export function RecurrenceFields({ dueAt, recurrence, error, onChange }: RecurrenceFieldsProps): ReactNode {
  const translation = useTranslation();
  const { t } = translation;
  const choice = recurrence?.frequency ?? 'never';

  function changeFrequency(frequency: Frequency | 'never'): void {
    if (frequency !== choice) onChange(frequency === 'never' ? null : createRecurrence(frequency, dueAt));
  }

  const isWeekly = recurrence?.frequency === 'weekly';
  const hint = recurrence ? describeDates(translation, recurrence) : undefined;
  return (
    <>
      <Field label={t('tasks.repeat.label')} hint={isWeekly ? undefined : hint}>
        <SegmentedControl
          choices={CHOICES.map((value) => ({ value, label: t(`tasks.repeat.choices.${value}`) }))}
          value={choice}
          onChange={changeFrequency}
        />
      </Field>
      {isWeekly && (
        <WeekdayField
          label={t('tasks.repeat.weekdays')}
          value={recurrence.weekdays}
          error={error}
          hint={hint}
          onChange={(weekdays) =>
            onChange({ ...recurrence, weekdays, date: toCalendarDate(new Date(dueAt)) })
          }
        />
      )}
    </>
  );
}
