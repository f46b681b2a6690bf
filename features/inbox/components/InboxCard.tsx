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
import { parseTargetRoute } from '@/features/reminders/targetRoute';
import { useOpenTarget } from '@/features/reminders/useOpenTarget';
import { useTranslation } from '@/hooks/useTranslation';
import { getMinuteOfDay, type CalendarDate } from '@/utils/calendarDate';
import type { InboxItem, InboxItemKind } from '../inboxItem';

const KIND_ICONS: Record<InboxItemKind, { icon: IconName; accent: string }> = {
  reminder: { icon: 'bell-ring-outline', accent: palette.indigo },
  streak: { icon: 'fire', accent: palette.orange },
  milestone: { icon: 'trophy-outline', accent: palette.pink },
  digest: { icon: 'white-balance-sunny', accent: palette.blue },
  review: { icon: 'chart-box-outline', accent: palette.teal },
};

const GOAL_REMINDER_ICON = { icon: 'flag-outline', accent: palette.green } as const;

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
  const isGoalReminder = item.kind === 'reminder' && parseTargetRoute(item.targetRoute)?.type === 'goal';
  const newLabel = translation.t('reminders.inbox.new');
  return (
    <TouchableCard
      label={[title, body, time, ...(isNew ? [newLabel] : [])].join(', ')}
      onPress={() => openTarget(item.targetRoute)}
      style={styles.card}
    >
      <IconSquare
        {...(isGoalReminder ? GOAL_REMINDER_ICON : KIND_ICONS[item.kind])}
        variant={isNew ? 'solid' : 'tinted'}
      />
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
