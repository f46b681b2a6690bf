import type { ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { ScrollContent } from '@/components/ScrollContent';
import { SkeletonRows } from '@/components/SkeletonRows';
import { useToday } from '@/hooks/useNow';
import { useRecordKeys } from '@/hooks/useRecords';
import { useTranslation } from '@/hooks/useTranslation';
import { toCalendarDate } from '@/utils/calendarDate';
import { filterDoneKeys, getTaskKey, parseDoneAt, taskCollection } from '../task';
import { getDueDate, type TaskFilter } from '../taskRules';
import { useOpenTaskGroups } from '../useTasks';
import { TaskList, type TaskSection } from './TaskList';

const EMPTY_ICONS = { today: 'weather-sunny', upcoming: 'calendar-arrow-right', done: 'check-all' } as const;

interface FilteredTasksProps {
  filter: TaskFilter;
}

export function FilteredTasks({ filter }: FilteredTasksProps): ReactNode {
  return filter === 'done' ? <DoneTasks /> : <OpenTasks filter={filter} />;
}

function OpenTasks({ filter }: FilteredTasksProps): ReactNode {
  const { t, formatRelativeDate } = useTranslation();
  const today = useToday();
  const { groups, isLoading } = useOpenTaskGroups();
  const isToday = filter === 'today';
  const tasks = isToday ? [...groups.overdue, ...groups.today] : [...groups.upcoming, ...groups.undated];

  function getSection(index: number): TaskSection {
    if (isToday && index < groups.overdue.length) return { title: t('tasks.overdue') };
    const task = tasks[index];
    const date = task && getDueDate(task);
    return date ? { title: formatRelativeDate(date, today), date } : { title: t('tasks.noDate') };
  }

  if (tasks.length === 0) return <NoTasks filter={filter} isLoading={isLoading} />;
  return <TaskList taskKeys={tasks.map(getTaskKey)} getSection={getSection} />;
}

function DoneTasks(): ReactNode {
  const { formatRelativeDate } = useTranslation();
  const today = useToday();
  const taskKeys = filterDoneKeys(useRecordKeys(taskCollection)).reverse();

  function getSection(index: number): TaskSection {
    const doneAt = new Date(parseDoneAt(taskKeys[index] ?? ''));
    return { title: formatRelativeDate(toCalendarDate(doneAt), today) };
  }

  if (taskKeys.length === 0) return <NoTasks filter="done" isLoading={false} />;
  return <TaskList taskKeys={taskKeys} getSection={getSection} />;
}

function NoTasks({ filter, isLoading }: FilteredTasksProps & { isLoading: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      {isLoading ? (
        <SkeletonRows />
      ) : (
        <EmptyState
          icon={EMPTY_ICONS[filter]}
          title={t(`tasks.empty.${filter}.title`)}
          message={t(`tasks.empty.${filter}.message`)}
        />
      )}
    </ScrollContent>
  );
}
