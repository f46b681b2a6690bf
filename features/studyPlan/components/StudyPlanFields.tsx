import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { ChoiceChips } from '@/components/Chip';
import { Field } from '@/components/Field';
import { DateField, TimeField } from '@/components/PickerField';
import { Row } from '@/components/Row';
import { SwitchRow } from '@/components/SwitchRow';
import { TextField } from '@/components/TextField';
import { WeekdayField } from '@/components/WeekdayField';
import { GoalReminderNote } from '@/features/goals/components/GoalReminderNote';
import { DURATION_SHORTCUTS_MIN } from '@/features/planner/blockForm';
import { PermissionNotice } from '@/features/reminders/components/PermissionNotice';
import { useToday } from '@/hooks/useNow';
import { useTranslation } from '@/hooks/useTranslation';
import { toClockTime } from '@/utils/calendarDate';
import { getFinishDateLimits } from '../studyPlan';
import type { StudyFormValues } from '../studyPlanForm';

interface StudyPlanFieldsProps {
  values: StudyFormValues;
  errors: Partial<Record<string, string>>;
  onChange(changes: Partial<StudyFormValues>): void;
}

export function StudyPlanFields({ values, errors, onChange }: StudyPlanFieldsProps): ReactNode {
  const { t, formatDuration } = useTranslation();
  const today = useToday();
  const durationMin = values.endMin - values.startMin;
  return (
    <>
      <Card>
        <Row gap="sm" style={styles.pages}>
          {(['firstPage', 'lastPage'] as const).map((name) => (
            <TextField
              key={name}
              label={t(`studyPlan.form.${name}`)}
              keyboardType="number-pad"
              selectTextOnFocus
              value={values[name]}
              error={errors[name]}
              onChangeText={(text) => onChange({ [name]: text })}
              style={styles.page}
            />
          ))}
        </Row>
        <DateField
          {...getFinishDateLimits(today)}
          label={t('studyPlan.form.finishDate')}
          value={values.finishDate}
          error={errors.finishDate}
          onChange={(finishDate) => onChange({ finishDate })}
        />
        <WeekdayField
          label={t('studyPlan.form.weekdays')}
          value={values.weekdays}
          error={errors.weekdays}
          onChange={(weekdays) => onChange({ weekdays })}
        />
      </Card>
      <Card>
        <TimeField
          label={t('studyPlan.form.startTime')}
          value={values.startMin}
          onChange={(startMin) => onChange({ startMin, endMin: startMin + durationMin })}
        />
        <Field label={t('studyPlan.form.duration')} error={errors.endMin}>
          <ChoiceChips
            choices={DURATION_SHORTCUTS_MIN.map((value) => ({ value, label: formatDuration(value) }))}
            value={durationMin}
            onChange={(nextDurationMin) => onChange({ endMin: values.startMin + nextDurationMin })}
          />
        </Field>
        <SwitchRow
          title={t('studyPlan.form.reminder')}
          isOn={values.reminderLeadMin !== null}
          onChange={(isOn) => onChange({ reminderLeadMin: isOn ? 0 : null })}
        />
        {values.reminderLeadMin !== null && (
          <>
            <GoalReminderNote reminderTime={toClockTime(values.startMin)} />
            <PermissionNotice />
          </>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  pages: { alignItems: 'flex-start' },
  page: { flex: 1 },
});
