import { subMinutes } from 'date-fns/subMinutes';
import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { ChoiceChips } from '@/components/Chip';
import { SwitchRow } from '@/components/SwitchRow';
import { DeliveryNote } from '@/features/reminders/components/DeliveryNote';
import { PermissionNotice } from '@/features/reminders/components/PermissionNotice';
import { formatReminderLead } from '@/features/tasks/formatReminderLead';
import { REMINDER_LEADS_MIN } from '@/features/tasks/task';
import { useTranslation } from '@/hooks/useTranslation';
import { toInstant } from '@/utils/calendarDate';
import type { BlockFieldsProps } from '../blockForm';

export function ReminderFields({ values, onChange }: BlockFieldsProps): ReactNode {
  const translation = useTranslation();
  const { t } = translation;
  const { date, startMin, reminderLeadMin } = values;
  const choices = REMINDER_LEADS_MIN.filter((leadMin) => leadMin !== null).map((value) => ({
    value,
    label: value === 0 ? t('planner.editor.atStart') : formatReminderLead(translation, value),
  }));
  return (
    <Card>
      <SwitchRow
        title={t('planner.editor.reminder')}
        isOn={reminderLeadMin !== null}
        onChange={(isOn) => onChange({ reminderLeadMin: isOn ? 0 : null })}
      />
      {reminderLeadMin !== null && (
        <>
          <ChoiceChips
            choices={choices}
            value={reminderLeadMin}
            onChange={(leadMin) => onChange({ reminderLeadMin: leadMin })}
          />
          <DeliveryNote fireAt={subMinutes(toInstant(date, startMin), reminderLeadMin)} />
          <PermissionNotice />
        </>
      )}
    </Card>
  );
}
