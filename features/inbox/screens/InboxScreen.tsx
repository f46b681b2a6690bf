import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Dialog } from '@/components/Dialog';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScrollContent, useContentPadding } from '@/components/ScrollContent';
import { SkeletonRows } from '@/components/SkeletonRows';
import { Text } from '@/components/Text';
import type { ScreenProps } from '@/constants/routes';
import { spacing } from '@/constants/theme';
import { PermissionNotice } from '@/features/reminders/components/PermissionNotice';
import { useNotificationPermission } from '@/features/reminders/permissionStore';
import { useToday } from '@/hooks/useNow';
import { useFeatureStore } from '@/hooks/useRuntime';
import { useTranslation } from '@/hooks/useTranslation';
import { toCalendarDate, type CalendarDate } from '@/utils/calendarDate';
import { InboxCard } from '../components/InboxCard';
import type { InboxItem } from '../inboxItem';
import { createInboxStore } from '../inboxStore';
import { useInboxVisit } from '../useInboxVisit';

type InboxRow = { date: CalendarDate } | { item: InboxItem; isNew: boolean };

/** Puts a date row before the first item of each day. */
function listRows(items: InboxItem[], newIds: readonly string[]): InboxRow[] {
  const dates = items.map(({ createdAt }) => toCalendarDate(new Date(createdAt)));
  return items.flatMap((item, index) => {
    const date = dates[index];
    const itemRow = { item, isNew: newIds.includes(item.id) };
    return date && date !== dates[index - 1] ? [{ date }, itemRow] : [itemRow];
  });
}

function InboxList({ rows }: { rows: InboxRow[] }): ReactNode {
  const { formatRelativeDate } = useTranslation();
  const today = useToday();
  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => ('item' in row ? row.item.id : row.date)}
      getItemType={(row) => ('item' in row ? 'item' : 'date')}
      // Otherwise an item that arrives is inserted above the visible rows, out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={useContentPadding()}
      renderItem={({ item: row }) =>
        'item' in row ? (
          <InboxCard {...row} today={today} />
        ) : (
          <Text role="heading" size="heading" style={styles.date}>
            {formatRelativeDate(row.date, today)}
          </Text>
        )
      }
    />
  );
}

export function InboxScreen({ navigation }: ScreenProps<'Inbox'>): ReactNode {
  const { t } = useTranslation();
  const { removeAllItems } = useFeatureStore(createInboxStore);
  const { items, newIds, isLoading } = useInboxVisit();
  const permission = useNotificationPermission();
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const newCount = items.filter(({ id }) => newIds.includes(id)).length;

  function clearInbox(): void {
    setIsConfirmingClear(false);
    void removeAllItems();
  }

  return (
    <Screen
      title={t('reminders.inbox.title')}
      subtitle={
        newCount > 0 ? t('reminders.inbox.newCount', { count: newCount }) : t('reminders.inbox.allRead')
      }
      actions={
        items.length > 0
          ? [
              {
                icon: 'delete-sweep-outline',
                label: t('reminders.inbox.clear'),
                onPress: () => setIsConfirmingClear(true),
              },
            ]
          : []
      }
      toolbar={permission !== 'granted' && <PermissionNotice />}
    >
      {items.length > 0 ? (
        <InboxList rows={listRows(items, newIds)} />
      ) : (
        <ScrollContent>
          {isLoading ? (
            <SkeletonRows />
          ) : (
            <EmptyState
              icon="bell-outline"
              title={t('reminders.inbox.emptyTitle')}
              message={t('reminders.inbox.emptyMessage')}
              action={{ label: t('reminders.inbox.addTask'), onPress: () => navigation.push('TaskEditor') }}
            />
          )}
        </ScrollContent>
      )}
      {isConfirmingClear && (
        <Dialog
          title={t('reminders.inbox.clearTitle')}
          message={t('reminders.inbox.clearMessage')}
          actions={[{ label: t('common.clear'), variant: 'danger', onPress: clearInbox }]}
          onClose={() => setIsConfirmingClear(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  date: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
