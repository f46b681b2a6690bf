import type { ReactNode } from 'react';
import { Notice } from '@/components/Notice';
import { useTranslation } from '@/hooks/useTranslation';
import type { UnfinishedBlocks } from '../useUnfinishedBlocks';

export function UnfinishedNotice({ blockCount, moveLabel, moveAll }: UnfinishedBlocks): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      icon="calendar-arrow-right"
      message={t('planner.unfinished.count', { count: blockCount })}
      action={{ label: moveLabel, onPress: moveAll }}
    />
  );
}
