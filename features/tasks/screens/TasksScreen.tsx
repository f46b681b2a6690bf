import { useState, type ReactNode } from 'react';
import { ChoiceChips } from '@/components/Chip';
import { Screen } from '@/components/Screen';
import type { PlannerSectionProps } from '@/constants/routes';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useNow';
import { useFeatureStore } from '@/hooks/useRuntime';
import { useTranslation } from '@/hooks/useTranslation';
import { toInstant } from '@/utils/calendarDate';
import { FilteredTasks } from '../components/FilteredTasks';
import { QuickAddField } from '../components/QuickAddField';
import { END_OF_DAY_MIN, TASK_FILTERS, type TaskFilter } from '../taskRules';
import { createTaskStore } from '../taskStore';
import { useTasksDueToday } from '../useTasks';

export function TasksScreen({ sectionSwitcher }: PlannerSectionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const store = useFeatureStore(createTaskStore);
  const today = useToday();
  const dueCount = useTasksDueToday().tasks.length;
  const [filter, setFilter] = useState<TaskFilter>('today');

  function addQuickTask(title: string): void {
    const dueAt = filter === 'today' ? toInstant(today, END_OF_DAY_MIN).toISOString() : null;
    void store.addTask({ title, dueAt });
  }

  return (
    <Screen
      title={t('tasks.title')}
      subtitle={dueCount > 0 ? t('tasks.dueCount', { count: dueCount }) : t('tasks.nothingDue')}
      toolbar={
        <>
          {sectionSwitcher}
          <ChoiceChips
            choices={TASK_FILTERS.map((value) => ({ value, label: t(`tasks.filters.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
          {filter !== 'done' && (
            <QuickAddField label={t(`tasks.quickAdd.${filter}`)} onSubmit={addQuickTask} />
          )}
        </>
      }
      actions={[
        { icon: 'plus', label: t('tasks.newTask'), onPress: () => navigation.navigate('TaskEditor') },
      ]}
    >
      <FilteredTasks key={filter} filter={filter} />
    </Screen>
  );
}
