import type { IconName } from '@/constants/icons';
import { palette } from '@/constants/theme';
import type { Translation } from '@/hooks/useTranslation';
import type { Goal, GoalType } from './goal';

const CURRENCY_SIGN = /^[₹$€£]$/;

export const GOAL_APPEARANCE: Record<GoalType, { icon: IconName; accent: string }> = {
  habit: { icon: 'fire', accent: palette.orange },
  target: { icon: 'bullseye-arrow', accent: palette.green },
  milestone: { icon: 'flag-outline', accent: palette.violet },
};

export function formatGoalType({ t }: Translation, { type, isStudyPlan }: Goal): string {
  return t(isStudyPlan ? 'studyPlan.title' : `goals.types.${type}`);
}

/** Such as "Habit · Long term". */
export function formatGoalKind(translation: Translation, goal: Goal): string {
  return `${formatGoalType(translation, goal)} · ${translation.t(`goals.terms.${goal.term}`)}`;
}

/** Such as "600 pages". A currency sign goes before the number. */
export function formatAmount(
  { t, formatNumber }: Translation,
  amount: number,
  { unit, isStudyPlan }: Goal,
): string {
  if (isStudyPlan) return t('library.pageCount', { count: amount });
  return CURRENCY_SIGN.test(unit) ? unit + formatNumber(amount) : `${formatNumber(amount)} ${unit}`.trim();
}

/** Such as "410 of 600 pages". */
export function formatTargetProgress(translation: Translation, goal: Goal): string {
  return translation.t('goals.progressOf', {
    current: CURRENCY_SIGN.test(goal.unit)
      ? formatAmount(translation, goal.currentValue, goal)
      : translation.formatNumber(goal.currentValue),
    target: formatAmount(translation, goal.targetValue ?? 0, goal),
  });
}
