import { showUndoToast } from '@/components/showUndoToast';
import { createStudyPlanStore } from '@/features/studyPlan/studyPlanStore';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useNow';
import { useFeatureStore } from '@/hooks/useRuntime';
import { useTranslation } from '@/hooks/useTranslation';
import type { TranslationKey } from '@/locales/translate';
import type { CalendarDate } from '@/utils/calendarDate';
import { playSuccessHaptic } from '@/utils/playSuccessHaptic';
import { createCheckInStore } from './checkInStore';
import type { Goal, GoalCheckIn } from './goal';
import { createGoalStore } from './goalStore';

interface GoalActions {
  /** Opens the celebration when the check-in reaches a milestone. */
  addCheckIn(date: CalendarDate, amount?: number): Promise<void>;
  /** A habit's check-in is identified by its date alone. */
  removeCheckIn(checkIn: Pick<GoalCheckIn, 'date'> & Partial<GoalCheckIn>): void;
  moveDueDate(dueDate: CalendarDate): void;
  setAchieved(isAchieved: boolean): void;
  setArchived(isArchived: boolean): void;
  deleteGoal(): Promise<void>;
}

/** The actions confirm themselves with a toast that offers Undo. */
export function useGoalActions(goal: Goal): GoalActions {
  const goalStore = useFeatureStore(createGoalStore);
  const checkInStore = useFeatureStore(createCheckInStore);
  const { deletePlan } = useFeatureStore(createStudyPlanStore);
  const navigation = useAppNavigation();
  const { t } = useTranslation();
  const today = useToday();
  const goalId = goal.id;

  function getCheckInMessageKey(nextGoal: Goal): TranslationKey {
    if (goal.type === 'habit') return 'goals.toasts.checkedIn';
    return nextGoal.achieved && !goal.achieved ? 'goals.toasts.achieved' : 'goals.toasts.progressAdded';
  }

  async function addCheckIn(date: CalendarDate, amount?: number): Promise<void> {
    const result = await checkInStore.addCheckIn(goalId, date, amount);
    if (!result) return;
    playSuccessHaptic();
    if (result.celebration) {
      navigation.navigate('Celebration', { goalId, dayCount: result.celebration.dayCount });
    } else if (goal.type !== 'habit' || date !== today) {
      // A habit's button shows today's check-in and offers Undo itself.
      const undoCheckIn = (): Promise<void> => checkInStore.removeCheckIn(goalId, date, result.checkIn.id);
      showUndoToast(t, getCheckInMessageKey(result.goal), undoCheckIn);
    }
  }

  return {
    addCheckIn,
    removeCheckIn({ id, date, amount }) {
      void checkInStore.removeCheckIn(goalId, date, id);
      showUndoToast(t, 'goals.toasts.checkInRemoved', () => checkInStore.addCheckIn(goalId, date, amount));
    },
    moveDueDate(dueDate) {
      if (dueDate === goal.dueDate) return;
      void goalStore.updateGoal(goalId, { dueDate });
      showUndoToast(t, 'goals.toasts.dueDateMoved', () =>
        goalStore.updateGoal(goalId, { dueDate: goal.dueDate }),
      );
    },
    setAchieved(achieved) {
      void goalStore.updateGoal(goalId, { achieved });
      if (!achieved) return;
      playSuccessHaptic();
      showUndoToast(t, 'goals.toasts.achieved', () => goalStore.updateGoal(goalId, { achieved: false }));
    },
    setArchived(archived) {
      void goalStore.updateGoal(goalId, { archived });
      if (archived)
        showUndoToast(t, 'goals.toasts.archived', () => goalStore.updateGoal(goalId, { archived: false }));
    },
    async deleteGoal() {
      if (goal.isStudyPlan) showUndoToast(t, 'studyPlan.deleted', await deletePlan(goalId));
      else showUndoToast(t, 'goals.toasts.deleted', await goalStore.deleteGoal(goalId));
    },
  };
}
