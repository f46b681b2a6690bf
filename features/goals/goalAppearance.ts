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

/** Such as "Habit · Long term". */
export function formatGoalKind({ t }: Translation, { type, term }: Goal): string {
  return `${t(`goals.types.${type}`)} · ${t(`goals.terms.${term}`)}`;
}

/** Such as "600 pages". A currency sign goes before the number. */
export function formatAmount({ formatNumber }: Translation, amount: number, unit: string): string {
  return CURRENCY_SIGN.test(unit) ? unit + formatNumber(amount) : `${formatNumber(amount)} ${unit}`.trim();
}

/** Such as "410 of 600 pages". */
export function formatTargetProgress(translation: Translation, goal: Goal): string {
  return translation.t('goals.progressOf', {
    current: formatAmount(translation, goal.currentValue, CURRENCY_SIGN.test(goal.unit) ? goal.unit : ''),
    target: formatAmount(translation, goal.targetValue ?? 0, goal.unit),
  });
}
