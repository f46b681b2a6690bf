import type { ReactNode } from 'react';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTranslation } from '@/hooks/useTranslation';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';
import { SkeletonRows } from './SkeletonRows';

interface MissingRecordScreenProps {
  section: 'tasks' | 'goals';
  isLoading: boolean;
  isUnreadable: boolean;
}

/** Stands in for the screen of a task or goal that is still being read, is unreadable or was deleted. */
export function MissingRecordScreen({
  section,
  isLoading,
  isUnreadable,
}: MissingRecordScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen title={t(`${section}.title`)}>
      <ScrollContent>
        {isLoading ? (
          <SkeletonRows />
        ) : (
          <EmptyState
            icon={isUnreadable ? 'alert-outline' : 'trash-can-outline'}
            title={t(isUnreadable ? 'common.failure.title' : `${section}.gone.title`)}
            message={t(isUnreadable ? 'common.storage.unreadableRecord' : `${section}.gone.message`)}
            action={{
              label: t(`${section}.gone.action`),
              onPress: () => navigation.popTo('Tabs', { screen: 'Planner', params: { section } }),
            }}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
