import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { ChoiceChips } from '@/components/Chip';
import { EditorScreen } from '@/components/EditorScreen';
import { Field } from '@/components/Field';
import { MissingRecordScreen } from '@/components/MissingRecordScreen';
import { DateField, TimeField } from '@/components/PickerField';
import { Row } from '@/components/Row';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SwitchRow } from '@/components/SwitchRow';
import { TextField } from '@/components/TextField';
import type { ScreenProps } from '@/constants/routes';
import { PermissionNotice } from '@/features/reminders/components/PermissionNotice';
import { useForm } from '@/hooks/useForm';
import { useFeatureStore } from '@/hooks/useRuntime';
import { useTranslation } from '@/hooks/useTranslation';
import { parseClockTime, toClockTime } from '@/utils/calendarDate';
import { GoalReminderNote } from '../components/GoalReminderNote';
import { GOAL_TERMS, GOAL_TYPES, type Goal } from '../goal';
import { GOAL_APPEARANCE } from '../goalAppearance';
import { getGoalFormValues, goalFormSchema, toGoalDraft } from '../goalForm';
import { createGoalStore } from '../goalStore';
import { useGoal } from '../useGoals';

export function GoalEditorScreen({ route }: ScreenProps<'GoalEditor'>): ReactNode {
  const goalId = route.params?.goalId;
  const { record: goal, ...recordState } = useGoal(goalId);
  if (goalId !== undefined && !goal) return <MissingRecordScreen section="goals" {...recordState} />;
  return <GoalEditor key={goalId} goal={goal} />;
}

function GoalEditor({ goal }: { goal: Goal | undefined }): ReactNode {
  const { t } = useTranslation();
  const store = useFeatureStore(createGoalStore);
  const { values, errors, isDirty, setValues, validate } = useForm(goalFormSchema, getGoalFormValues(goal));

  async function saveGoal(): Promise<boolean> {
    const result = validate();
    if (!result) return false;
    await (goal ? store.updateGoal(goal.id, toGoalDraft(result)) : store.addGoal(toGoalDraft(result)));
    return true;
  }

  return (
    <EditorScreen
      title={t(goal ? 'goals.editGoal' : 'goals.newGoal')}
      subtitle={goal && t(`goals.types.${goal.type}`)}
      isDirty={isDirty}
      onSave={saveGoal}
    >
      <Card>
        {!goal && (
          <Field label={t('goals.fields.type')} hint={t(`goals.typeHints.${values.type}`)}>
            <ChoiceChips
              choices={GOAL_TYPES.map((value) => ({
                value,
                label: t(`goals.types.${value}`),
                icon: GOAL_APPEARANCE[value].icon,
              }))}
              value={values.type}
              onChange={(type) => setValues({ type })}
            />
          </Field>
        )}
        <TextField
          label={t('goals.fields.title')}
          placeholder={t(`goals.fields.titlePlaceholders.${values.type}`)}
          value={values.title}
          error={errors.title}
          onChangeText={(title) => setValues({ title })}
        />
        {values.type === 'target' && !goal?.isStudyPlan && (
          <Row gap="sm" style={styles.fields}>
            <TextField
              label={t('goals.fields.targetValue')}
              keyboardType="decimal-pad"
              value={values.targetValue}
              error={errors.targetValue}
              onChangeText={(targetValue) => setValues({ targetValue })}
              style={styles.field}
            />
            <TextField
              label={t('goals.fields.unit')}
              placeholder={t('goals.fields.unitPlaceholder')}
              autoCapitalize="none"
              value={values.unit}
              error={errors.unit}
              onChangeText={(unit) => setValues({ unit })}
              style={styles.field}
            />
          </Row>
        )}
        {values.type === 'milestone' && (
          <DateField
            label={t('goals.fields.dueDate')}
            value={values.dueDate}
            error={errors.dueDate}
            onChange={(dueDate) => setValues({ dueDate })}
          />
        )}
        <Field label={t('goals.fields.term')}>
          <SegmentedControl
            choices={GOAL_TERMS.map((value) => ({ value, label: t(`goals.terms.${value}`) }))}
            value={values.term}
            onChange={(term) => setValues({ term })}
          />
        </Field>
      </Card>
      <Card>
        <SwitchRow
          title={t('goals.fields.reminder')}
          subtitle={t(`goals.reminderHints.${values.type}`)}
          isOn={values.hasReminder}
          onChange={(hasReminder) => setValues({ hasReminder })}
        />
        {values.hasReminder && (
          <>
            <TimeField
              label={t('goals.fields.reminderTime')}
              value={parseClockTime(values.reminderTime)}
              onChange={(minuteOfDay) => setValues({ reminderTime: toClockTime(minuteOfDay) })}
            />
            <GoalReminderNote reminderTime={values.reminderTime} />
            <PermissionNotice />
          </>
        )}
      </Card>
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
  field: { flex: 1 },
});
