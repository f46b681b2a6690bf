import type { Block } from '@/features/planner/block';
import { getBlockTitleMessage } from '@/features/planner/blockText';
import { createMessage } from '@/locales/translate';
import { MS_PER_MINUTE, toClockTime, toInstant } from '@/utils/calendarDate';
import type { Reminder } from './reminder';
import type { ReminderSources } from './reminderSources';
import { formatTargetRoute } from './targetRoute';

function createBlockReminder(block: Block, leadMin: number): Reminder {
  const { id, date, startMin, title } = block;
  const startAt = toInstant(date, startMin);
  return {
    id: `block/${id}/${date}T${toClockTime(startMin)}/${leadMin}`,
    sourceType: 'block',
    // A routine's copies of a block are one source, so an absence leaves one Inbox item for them.
    sourceId: `${startMin}/${title}`,
    fireAtMs: startAt.getTime() - leadMin * MS_PER_MINUTE,
    // Routines fill two weeks with blocks, which must not take every pending slot from tasks.
    isRepeating: true,
    route: formatTargetRoute({ type: 'day', date }),
    getContent: () => ({
      kind: 'reminder',
      title: getBlockTitleMessage(block),
      body: [createMessage('reminders.messages.blockStart', { instant: startAt.toISOString() })],
    }),
  };
}

export function listBlockReminders({ blocksByDate }: ReminderSources): Reminder[] {
  return [...blocksByDate.values()]
    .flat()
    .flatMap((block) =>
      block.done || block.reminderLeadMin === null ? [] : createBlockReminder(block, block.reminderLeadMin),
    );
}
