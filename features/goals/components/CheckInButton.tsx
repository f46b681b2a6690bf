import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useToday } from '@/hooks/useNow';
import { useTranslation } from '@/hooks/useTranslation';
import type { Goal } from '../goal';
import { hasCheckInOnDate } from '../goalRules';
import { useGoalActions } from '../useGoalActions';

interface CheckInButtonProps {
  goal: Goal;
  /** The look before the check-in. */
  variant: 'primary' | 'secondary';
}

/** Adds today's check-in to a habit. Once it exists, offers to undo it. */
export function CheckInButton({ goal, variant }: CheckInButtonProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { addCheckIn, removeCheckIn } = useGoalActions(goal);
  return hasCheckInOnDate(goal, today) ? (
    <Notice
      tone="success"
      message={t('goals.checkedInToday')}
      action={{ label: t('common.undo'), onPress: () => removeCheckIn({ date: today }) }}
    />
  ) : (
    <Button
      variant={variant}
      icon="check"
      label={t('goals.checkInToday')}
      onPress={() => addCheckIn(today)}
    />
  );
}
