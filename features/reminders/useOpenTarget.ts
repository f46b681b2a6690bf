import { CommonActions, StackActions } from '@react-navigation/native';
import { shallow } from 'zustand/shallow';
import { showToast } from '@/components/Toast';
import type { RootStackParamList } from '@/constants/routes';
import { createGoalStore } from '@/features/goals/goalStore';
import { createTaskStore } from '@/features/tasks/taskStore';
import { createNavigationRef } from '@/hooks/createNavigationRef';
import { useRuntime } from '@/hooks/useRuntime';
import { useTranslation } from '@/hooks/useTranslation';
import type { AppRuntime } from '@/services/runtime/AppRuntime';
import { toCalendarDate, type CalendarDate } from '@/utils/calendarDate';
import { parseTargetRoute, type Target } from './targetRoute';

type Destination = {
  [Name in keyof RootStackParamList]: { name: Name; params?: RootStackParamList[Name] };
}[keyof RootStackParamList];

function getDestination(target: Target, today: CalendarDate): Destination {
  switch (target.type) {
    case 'task':
      return { name: 'TaskEditor', params: { taskId: target.id } };
    case 'goal':
      return { name: 'GoalDetail', params: { goalId: target.id } };
    case 'day': {
      // Without a date the planner follows today past midnight.
      const date = target.date === today ? undefined : target.date;
      return { name: 'Tabs', params: { screen: 'Planner', params: { section: 'day', date } } };
    }
    case 'digest':
      return { name: 'Digest', params: { date: target.date } };
    case 'review':
      return { name: 'Review', params: { date: target.date } };
    case 'focus':
      return { name: 'Focus' };
    case 'settings':
      return { name: 'Settings' };
  }
}

function findDeletedSource(runtime: AppRuntime, target: Target): 'task' | 'goal' | undefined {
  if (target.type === 'task' && !runtime.getStore(createTaskStore).hasTask(target.id)) return 'task';
  if (target.type === 'goal' && !runtime.getStore(createGoalStore).hasGoal(target.id)) return 'goal';
  return undefined;
}

/** Returns a function that opens a route's target, or says that it is gone. */
export function useOpenTarget(): (route: string) => void {
  const runtime = useRuntime();
  const { t } = useTranslation();
  return (route) => {
    const target = parseTargetRoute(route);
    const deletedSource = target && findDeletedSource(runtime, target);
    if (!target || deletedSource) {
      showToast({ message: t(`reminders.gone.${deletedSource ?? 'unknown'}`) });
      return;
    }
    const { name, params } = getDestination(target, toCalendarDate(runtime.services.clock.getNow()));
    const navigation = runtime.getStore(createNavigationRef);
    // The tabs exist once, below every other screen. An open editor asks before it is closed.
    if (name === 'Tabs') return navigation.dispatch(CommonActions.navigate(name, params, { pop: true }));
    const currentRoute = navigation.getCurrentRoute();
    if (currentRoute?.name === name && (!params || shallow(currentRoute.params, params))) return;
    // Navigating would reuse an open editor for the other record and drop its unsaved changes.
    navigation.dispatch(StackActions.push(name, params));
  };
}
