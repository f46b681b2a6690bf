import type { ReactNode } from 'react';
import { Badge } from '@/components/Badge';
import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { SectionTitle } from '@/components/SectionTitle';
import { SkeletonRows } from '@/components/SkeletonRows';
import type { PlannerSection, ScreenProps } from '@/constants/routes';
import { palette } from '@/constants/theme';
import { getBlockTitle } from '@/features/planner/blockText';
import { formatPercent, getCompletion } from '@/features/planner/completion';
import { useBlocks } from '@/features/planner/useBlocks';
import { TaskRow } from '@/features/tasks/components/TaskRow';
import type { Task } from '@/features/tasks/task';
import { filterTasksDueBefore, filterTasksDueOn } from '@/features/tasks/taskRules';
import { useOpenTaskGroups } from '@/features/tasks/useTasks';
import { useToday } from '@/hooks/useNow';
import { useTranslation } from '@/hooks/useTranslation';
import { addCalendarDays } from '@/utils/calendarDate';
import { StatTiles } from '../components/StatTiles';

/** The task list shows the rest. */
const MAX_TASK_ROW_COUNT = 20;

export function DigestScreen({ route, navigation }: ScreenProps<'Digest'>): ReactNode {
  const { date } = route.params;
  const { t, formatDate, formatTime } = useTranslation();
  const isToday = useToday() === date;
  const { groups, isLoading: areTasksLoading } = useOpenTaskGroups();
  const { blocks, isLoading: areBlocksLoading } = useBlocks(date);
  const previousDay = useBlocks(addCalendarDays(date, -1));
  const tasks = filterTasksDueOn([...groups.overdue, ...groups.today, ...groups.upcoming], date);
  const overdueTasks = filterTasksDueBefore(groups.overdue, date);
  const openPlanner = (section: PlannerSection): void =>
    navigation.popTo('Tabs', { screen: 'Planner', params: { section, date: isToday ? undefined : date } });

  const renderTasks = (listedTasks: Task[]): ReactNode => (
    <RowGroup>
      {listedTasks.slice(0, MAX_TASK_ROW_COUNT).map((task) => (
        <TaskRow key={task.id} task={task} impliedDate={date} />
      ))}
    </RowGroup>
  );

  const content = (
    <>
      <StatTiles
        stats={[
          {
            label: t('reminders.digest.tasks'),
            value: String(tasks.length),
            icon: 'checkbox-marked-circle-outline',
            accent: palette.indigo,
          },
          {
            label: t('reminders.digest.blocks'),
            value: String(blocks.length),
            icon: 'calendar-clock-outline',
            accent: palette.teal,
          },
          {
            label: t(isToday ? 'reminders.digest.yesterday' : 'reminders.digest.dayBefore'),
            value: formatPercent(getCompletion(previousDay.blocks).percent),
            icon: 'chart-donut',
            accent: palette.green,
          },
        ]}
      />
      <SectionTitle
        title={t('reminders.digest.tasks')}
        action={{ label: t('reminders.digest.allTasks'), onPress: () => openPlanner('tasks') }}
      />
      {tasks.length === 0 ? (
        <Notice tone="neutral" icon="check-all" message={t('reminders.digest.noTasks')} />
      ) : (
        renderTasks(tasks)
      )}
      {overdueTasks.length > 0 && (
        <>
          <SectionTitle title={t('tasks.overdue')} />
          {renderTasks(overdueTasks)}
        </>
      )}
      <SectionTitle
        title={t('reminders.digest.plan')}
        action={{ label: t('reminders.digest.openPlanner'), onPress: () => openPlanner('day') }}
      />
      {blocks.length === 0 ? (
        <Notice tone="neutral" icon="calendar-blank-outline" message={t('reminders.digest.noBlocks')} />
      ) : (
        <RowGroup>
          {blocks.map((block) => (
            <ListRow
              key={block.id}
              title={getBlockTitle(block, t)}
              subtitle={`${formatTime(block.startMin)} – ${formatTime(block.endMin)}`}
              leading={<IconSquare icon={block.icon} accent={block.color} size={38} />}
              trailing={block.done && <Badge tone="success" label={t('common.done')} />}
              onPress={() => navigation.push('BlockEditor', { date, blockId: block.id })}
            />
          ))}
        </RowGroup>
      )}
    </>
  );

  return (
    <Screen title={t('reminders.messages.digestTitle')} subtitle={formatDate(date, 'long')}>
      <ScrollContent>
        {areTasksLoading || areBlocksLoading || previousDay.isLoading ? <SkeletonRows /> : content}
      </ScrollContent>
    </Screen>
  );
}
