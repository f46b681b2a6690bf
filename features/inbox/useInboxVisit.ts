import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useRecordKeys, useRecords } from '@/hooks/useRecords';
import { useFeatureStore } from '@/hooks/useRuntime';
import { getItemId, inboxCollection, sortInboxKeys, UNREAD_PREFIX, type InboxItem } from './inboxItem';
import { createInboxStore } from './inboxStore';

interface InboxVisit {
  /** Newest first. */
  items: InboxItem[];
  /** The items that were unread at any time since the screen opened. */
  newIds: readonly string[];
  isLoading: boolean;
}

/** Lists the Inbox, and marks its items read while the screen is in front. */
export function useInboxVisit(): InboxVisit {
  const { markAllRead } = useFeatureStore(createInboxStore);
  const isFocused = useIsFocused();
  const { records, isLoading } = useRecords(inboxCollection, sortInboxKeys(useRecordKeys(inboxCollection)));
  const unreadIds = useRecordKeys(inboxCollection, UNREAD_PREFIX).map(getItemId);
  const [newIds, setNewIds] = useState(unreadIds);
  const arrivedIds = unreadIds.filter((id) => !newIds.includes(id));
  if (arrivedIds.length > 0) setNewIds([...newIds, ...arrivedIds]);
  useEffect(() => {
    if (isFocused && newIds.length > 0) void markAllRead();
  }, [isFocused, markAllRead, newIds]);
  return { items: records, newIds, isLoading };
}
