import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { ChoiceChips } from '@/components/Chip';
import { Field } from '@/components/Field';
import { PermissionNotice } from '@/features/reminders/components/PermissionNotice';
import type { Form } from '@/hooks/useForm';
import { useTranslation } from '@/hooks/useTranslation';
import { formatReminderLead } from '../formatReminderLead';
import { REMINDER_LEADS_MIN } from '../task';
import { alignSchedule, changeDueAt, type TaskFormValues } from '../taskForm';
import { DueFields } from './DueFields';
import { RecurrenceFields } from './RecurrenceFields';
import { ReminderNote } from './ReminderNote';

interface ScheduleCardProps {
  form: Form<TaskFormValues, unknown>;
  canRepeat: boolean;
}

/** The due time, and once there is one, the recurrence and the reminder. */
export function ScheduleCard({
  form: { values, errors, setValues },
  canRepeat,
}: ScheduleCardProps): ReactNode {
  const translation = useTranslation();
  return (
    <Card>
      <DueFields dueAt={values.dueAt} onChange={(dueAt) => setValues(changeDueAt(values, dueAt))} />
      {values.dueAt !== null && canRepeat && (
        <RecurrenceFields
          dueAt={values.dueAt}
          recurrence={values.recurrence}
          error={errors.recurrence}
          onChange={(recurrence) => setValues({ recurrence })}
        />
      )}
      {values.dueAt !== null && (
        <Field label={translation.t('tasks.fields.reminder')}>
          <ChoiceChips
            choices={REMINDER_LEADS_MIN.map((value) => ({
              value,
              label: formatReminderLead(translation, value),
            }))}
            value={values.reminderLeadMin}
            onChange={(reminderLeadMin) => setValues({ reminderLeadMin })}
          />
          <ReminderNote task={{ ...values, ...alignSchedule(values) }} />
          {values.reminderLeadMin !== null && <PermissionNotice />}
        </Field>
      )}
    </Card>
  );
}
