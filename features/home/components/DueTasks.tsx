import type { ReactNode } from 'react';
import { RowGroup } from '@/components/RowGroup';
import { SectionTitle } from '@/components/SectionTitle';
import { SkeletonRows } from '@/components/SkeletonRows';
import { palette } from '@/constants/theme';
import { TaskRow } from '@/features/tasks/components/TaskRow';
import { useTasksDueToday } from '@/features/tasks/useTasks';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTranslation } from '@/hooks/useTranslation';
import { PromptCard } from './PromptCard';

const MAX_ROW_COUNT = 4;

export function DueTasks(): ReactNode {
  const navigation = useAppNavigation();
  const { t } = useTranslation();
  const { tasks, isLoading } = useTasksDueToday();
  const action = {
    label:
      tasks.length > MAX_ROW_COUNT
        ? t('home.moreTasks', { count: tasks.length - MAX_ROW_COUNT })
        : t('home.allTasks'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Planner', params: { section: 'tasks' } }),
  };
  return (
    <>
      <SectionTitle title={t('home.dueToday')} action={action} />
      {tasks.length > 0 && (
        <RowGroup>
          {tasks.slice(0, MAX_ROW_COUNT).map((task) => (
            <TaskRow key={task.id} task={task} />
          ))}
        </RowGroup>
      )}
      {tasks.length === 0 && isLoading && <SkeletonRows rowCount={1} />}
      {tasks.length === 0 && !isLoading && (
        <PromptCard
          icon="check-all"
          accent={palette.green}
          title={t('home.noTasks')}
          subtitle={t('home.addTask')}
          onPress={() => navigation.navigate('TaskEditor')}
        />
      )}
    </>
  );
}
