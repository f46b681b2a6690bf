import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { TouchableCard } from '@/components/Card';
import { IconSquare } from '@/components/IconSquare';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import type { IconName } from '@/constants/icons';
import { palette, spacing } from '@/constants/theme';
import { formatReminderText } from '@/features/reminders/formatReminderText';
import { parseTargetRoute, type Target } from '@/features/reminders/targetRoute';
import { useOpenTarget } from '@/features/reminders/useOpenTarget';
import { useTranslation } from '@/hooks/useTranslation';
import { getMinuteOfDay, type CalendarDate } from '@/utils/calendarDate';
import type { InboxItem, InboxItemKind } from '../inboxItem';

interface ItemIcon {
  icon: IconName;
  accent: string;
}

const KIND_ICONS: Record<InboxItemKind, ItemIcon> = {
  reminder: { icon: 'bell-ring-outline', accent: palette.indigo },
  streak: { icon: 'fire', accent: palette.orange },
  milestone: { icon: 'trophy-outline', accent: palette.pink },
  digest: { icon: 'white-balance-sunny', accent: palette.blue },
  review: { icon: 'chart-box-outline', accent: palette.teal },
};

/** A reminder with any other target has the icon of its kind. */
const REMINDER_ICONS: Partial<Record<Target['type'], ItemIcon>> = {
  goal: { icon: 'flag-outline', accent: palette.green },
  day: { icon: 'calendar-clock', accent: palette.violet },
};

function getItemIcon({ kind, targetRoute }: InboxItem): ItemIcon {
  const target = kind === 'reminder' ? parseTargetRoute(targetRoute) : undefined;
  return (target && REMINDER_ICONS[target.type]) ?? KIND_ICONS[kind];
}

interface InboxCardProps {
  item: InboxItem;
  isNew: boolean;
  today: CalendarDate;
}

export function InboxCard({ item, isNew, today }: InboxCardProps): ReactNode {
  const translation = useTranslation();
  const openTarget = useOpenTarget();
  const { title, body } = formatReminderText(item, translation, today);
  const time = translation.formatTime(getMinuteOfDay(new Date(item.createdAt)));
  const newLabel = translation.t('reminders.inbox.new');
  return (
    <TouchableCard
      label={[title, body, time, ...(isNew ? [newLabel] : [])].join(', ')}
      onPress={() => openTarget(item.targetRoute)}
      style={styles.card}
    >
      <IconSquare {...getItemIcon(item)} variant={isNew ? 'solid' : 'tinted'} />
      <View style={styles.texts}>
        <Text weight={isNew ? 'bold' : 'semibold'} numberOfLines={2}>
          {title}
        </Text>
        <Text size="caption" color="textSecondary">
          {body}
        </Text>
        <Row gap="sm" style={styles.details}>
          <Text size="micro" weight="semibold" color="textSecondary">
            {time}
          </Text>
          {isNew && <Badge tone="info" icon="circle-medium" label={newLabel} />}
        </Row>
      </View>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', marginBottom: spacing.sm },
  texts: { flex: 1, gap: 1 },
  details: { marginTop: spacing.xs },
});
