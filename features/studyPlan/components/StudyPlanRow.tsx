import type { ReactNode } from 'react';
import { Icon } from '@/components/Icon';
import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { useGoal } from '@/features/goals/useGoals';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTranslation } from '@/hooks/useTranslation';
import { STUDY_APPEARANCE } from '../studySchedule';

/** Leads to the goal with `goalId`, or to a new plan without it. Draws nothing for a deleted goal. */
export function StudyPlanRow({ goalId }: { goalId?: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { record: goal } = useGoal(goalId);
  if (goalId !== undefined && !goal) return null;
  return (
    <RowGroup>
      <ListRow
        title={t(goal ? 'studyPlan.openPlan' : 'studyPlan.make')}
        subtitle={goal?.title ?? t('studyPlan.pitch')}
        leading={<IconSquare variant="tinted" icon="book-clock-outline" accent={STUDY_APPEARANCE.color} />}
        trailing={<Icon name="chevron-right" color="textSecondary" />}
        onPress={() =>
          goal ? navigation.navigate('GoalDetail', { goalId: goal.id }) : navigation.navigate('StudyPlan')
        }
      />
    </RowGroup>
  );
}
