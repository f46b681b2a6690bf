import type { ReactNode } from 'react';
import { Badge } from '@/components/Badge';
import { useTranslation } from '@/hooks/useTranslation';
import type { GoalStatus } from '../goalRules';

const BADGES = {
  overdue: { tone: 'danger', icon: 'alert-circle' },
  achieved: { tone: 'success', icon: 'trophy' },
  archived: { tone: 'neutral', icon: 'archive-outline' },
} as const;

export function GoalStatusBadge({ status }: { status: GoalStatus }): ReactNode {
  const { t } = useTranslation();
  return status === 'active' ? null : <Badge {...BADGES[status]} label={t(`goals.statuses.${status}`)} />;
}
