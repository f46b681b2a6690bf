import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { showToast } from '@/components/Toast';
import { WeekdayField } from '@/components/WeekdayField';
import { TemplateSummary } from '@/features/templates/components/TemplateCard';
import type { Template } from '@/features/templates/template';
import { useTemplates } from '@/features/templates/useTemplates';
import { useFeatureStore } from '@/hooks/useRuntime';
import { useTranslation } from '@/hooks/useTranslation';
import { assignWeekdays, listTemplateWeekdays } from '../routineRules';
import { createRoutineStore } from '../routineStore';
import { useWeekTemplateIds } from '../useRoutines';

/** Chooses the weekdays on which `template` repeats. The stored week must have been loaded. */
export function RoutineSheet({ template, onClose }: { template: Template; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { saveWeek } = useFeatureStore(createRoutineStore);
  const { templateIds } = useWeekTemplateIds();
  const { templates } = useTemplates();
  const storedWeekdays = listTemplateWeekdays(templateIds, template.id);
  const [weekdays, setWeekdays] = useState(storedWeekdays);
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const replacedNames = templates
    .filter(({ id }) => id !== template.id && weekdays.some((weekday) => templateIds[weekday] === id))
    .map(({ name }) => name);

  function saveWeekdays(nextWeekdays: number[]): void {
    onClose();
    void saveWeek(assignWeekdays(templateIds, template.id, nextWeekdays));
    showToast({
      tone: 'success',
      message: t(`planner.routines.${nextWeekdays.length > 0 ? 'saved' : 'removed'}`, {
        name: template.name,
      }),
      action: { label: t('common.undo'), onPress: () => void saveWeek(templateIds) },
    });
  }

  return (
    <Sheet onClose={onClose}>
      <TemplateSummary template={template} />
      <WeekdayField
        label={t('planner.routines.repeatOn')}
        hint={t('planner.routines.hint')}
        error={isErrorVisible && weekdays.length === 0 ? t('studyPlan.errors.weekdays') : undefined}
        value={weekdays}
        onChange={setWeekdays}
      />
      {replacedNames.length > 0 && (
        <Notice
          tone="warning"
          message={t('planner.routines.replaces', { names: replacedNames.join(', ') })}
        />
      )}
      <Button
        label={t('common.save')}
        onPress={() => (weekdays.length > 0 ? saveWeekdays(weekdays) : setIsErrorVisible(true))}
      />
      {storedWeekdays.length > 0 && (
        <Button variant="secondary" label={t('planner.routines.remove')} onPress={() => saveWeekdays([])} />
      )}
    </Sheet>
  );
}
