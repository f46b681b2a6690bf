import { useEffect, useState, type ReactNode } from 'react';
import { ActionSheet } from '@/components/ActionSheet';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { MissingRecordScreen } from '@/components/MissingRecordScreen';
import { Notice } from '@/components/Notice';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import type { ScreenProps } from '@/constants/routes';
import { StudyNowButton, StudyPlanDetails } from '@/features/studyPlan/components/StudyPlanDetails';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useNow';
import { useFeatureStore } from '@/hooks/useRuntime';
import { useTranslation } from '@/hooks/useTranslation';
import { getMonthStart, parseClockTime, type CalendarDate } from '@/utils/calendarDate';
import { createCheckInStore } from '../checkInStore';
import { AddProgressDialog } from '../components/AddProgressDialog';
import { CheckInButton } from '../components/CheckInButton';
import { DueDateCalendar } from '../components/DueDateCalendar';
import { GoalSummaryCard } from '../components/GoalSummaryCard';
import { HabitHistory } from '../components/HabitHistory';
import { TargetHistory } from '../components/TargetHistory';
import type { Goal } from '../goal';
import { formatGoalType } from '../goalAppearance';
import { useGoalActions } from '../useGoalActions';
import { useGoal } from '../useGoals';

export function GoalDetailScreen({ route }: ScreenProps<'GoalDetail'>): ReactNode {
  const { goalId } = route.params;
  const checkInStore = useFeatureStore(createCheckInStore);
  const { record: goal, ...recordState } = useGoal(goalId);
  useEffect(() => void checkInStore.refreshSummary(goalId), [checkInStore, goalId]);
  if (!goal) return <MissingRecordScreen section="goals" {...recordState} />;
  return <GoalDetail key={goalId} goal={goal} />;
}

function GoalDetail({ goal }: { goal: Goal }): ReactNode {
  const translation = useTranslation();
  const { t, formatTime } = translation;
  const navigation = useAppNavigation();
  const today = useToday();
  const { setArchived, deleteGoal } = useGoalActions(goal);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [progressDate, setProgressDate] = useState<CalendarDate>();
  const isOpen = !goal.archived && !goal.achieved;
  const openEditor = (): void => navigation.navigate('GoalEditor', { goalId: goal.id });

  function leaveAndDelete(): void {
    navigation.goBack();
    void deleteGoal();
  }

  return (
    <Screen
      title={formatGoalType(translation, goal)}
      actions={[
        { icon: 'pencil-outline', label: t('goals.editGoal'), onPress: openEditor },
        { icon: 'dots-vertical', label: t('common.more'), onPress: () => setIsMenuOpen(true) },
      ]}
      footer={<MainAction goal={goal} onAddProgress={() => setProgressDate(today)} />}
    >
      <ScrollContent>
        {goal.archived && <Notice tone="neutral" icon="archive-outline" message={t('goals.archivedNote')} />}
        <GoalSummaryCard goal={goal} />
        {goal.type === 'habit' && <HabitHistory goal={goal} />}
        {goal.isStudyPlan && <StudyPlanDetails goal={goal} />}
        {goal.type === 'target' && !goal.isStudyPlan && (
          <TargetHistory goal={goal} onDatePress={setProgressDate} />
        )}
        {goal.type === 'milestone' && isOpen && goal.dueDate && (
          <DueDateCalendar key={getMonthStart(goal.dueDate)} goal={goal} dueDate={goal.dueDate} />
        )}
        {isOpen && !goal.isStudyPlan && (
          <RowGroup>
            <ListRow
              title={
                goal.reminderTime === null
                  ? t('tasks.leads.none')
                  : t('tasks.reminder.scheduled', { time: formatTime(parseClockTime(goal.reminderTime)) })
              }
              subtitle={goal.reminderTime === null ? undefined : t(`goals.reminderHints.${goal.type}`)}
              leading={
                <Icon
                  name={goal.reminderTime === null ? 'bell-off-outline' : 'bell-outline'}
                  color="primary"
                />
              }
              trailing={<Icon name="chevron-right" color="textSecondary" />}
              onPress={openEditor}
            />
          </RowGroup>
        )}
      </ScrollContent>
      {progressDate && (
        <AddProgressDialog goal={goal} date={progressDate} onClose={() => setProgressDate(undefined)} />
      )}
      {isMenuOpen && (
        <ActionSheet
          title={goal.title}
          actions={[
            {
              label: t(goal.archived ? 'goals.restore' : 'goals.archive'),
              icon: goal.archived ? 'archive-arrow-up-outline' : 'archive-outline',
              onPress: () => setArchived(!goal.archived),
            },
            {
              label: t('common.delete'),
              icon: 'trash-can-outline',
              isDestructive: true,
              onPress: leaveAndDelete,
            },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Screen>
  );
}

function MainAction({ goal, onAddProgress }: { goal: Goal; onAddProgress(): void }): ReactNode {
  const { t } = useTranslation();
  const { setAchieved, setArchived } = useGoalActions(goal);
  const variant = goal.achieved ? 'secondary' : 'primary';
  if (goal.archived)
    return (
      <Button icon="archive-arrow-up-outline" label={t('goals.restore')} onPress={() => setArchived(false)} />
    );
  if (goal.isStudyPlan && goal.achieved)
    return (
      <Button
        variant="secondary"
        icon="archive-outline"
        label={t('goals.archive')}
        onPress={() => setArchived(true)}
      />
    );
  if (goal.isStudyPlan) return <StudyNowButton goalId={goal.id} />;
  if (goal.type === 'habit') return <CheckInButton goal={goal} variant="primary" />;
  if (goal.type === 'target')
    return <Button variant={variant} icon="plus" label={t('goals.addProgress')} onPress={onAddProgress} />;
  return (
    <Button
      variant={variant}
      icon={goal.achieved ? 'undo' : 'flag-checkered'}
      label={t(goal.achieved ? 'goals.markNotAchieved' : 'goals.markAchieved')}
      onPress={() => setAchieved(!goal.achieved)}
    />
  );
}
