import { useIsFocused, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/constants/theme';
import { getBlockTitle } from '@/features/planner/blockText';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useNow } from '@/hooks/useNow';
import { useFeatureStore } from '@/hooks/useRuntime';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { formatCountdown, getRemainingMs, isActive } from '../focusRules';
import type { FocusSession } from '../focusSession';
import { createFocusStore } from '../focusStore';
import { useCurrentSession } from '../useFocusSessions';
import { useSessionBlock } from '../useSessionBlock';

/** Shows the current session on every screen but Focus. */
export function FocusBar(): ReactNode {
  const { session } = useCurrentSession();
  const route = useRoute();
  return session && route.name !== 'Focus' ? <SessionBar session={session} /> : null;
}

function SessionBar({ session }: { session: FocusSession }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const { applyAction, dismissResult } = useFeatureStore(createFocusStore);
  const block = useSessionBlock(session);
  const isRunning = session.state === 'running';
  const isScreenVisible = useIsFocused();
  const now = useNow(isRunning && isScreenVisible ? 'second' : 'day');
  const isCompleted = !isActive(session);
  const activeTitle = block ? getBlockTitle(block, t) : t('focus.title');
  const title = isCompleted ? t('focus.completed') : activeTitle;
  const color = isCompleted ? 'success' : 'primary';
  const action = isRunning ? 'pause' : 'resume';
  return (
    <Row
      gap="xs"
      style={[styles.bar, { backgroundColor: isCompleted ? colors.successTint : colors.primaryTint }]}
    >
      <Touchable
        label={`${t('focus.openSession')}, ${title}`}
        onPress={() => navigation.navigate('Focus')}
        style={styles.summary}
      >
        <Icon name={isCompleted ? 'check-circle' : 'timer-outline'} size={20} color={color} />
        <Text size="caption" weight="semibold" numberOfLines={1} style={styles.title}>
          {session.state === 'paused' ? `${t('focus.paused')} · ${title}` : title}
        </Text>
        <Text weight="bold" color={color} style={styles.countdown}>
          {isCompleted ? t('common.open') : formatCountdown(getRemainingMs(session, now))}
        </Text>
      </Touchable>
      {isCompleted ? (
        <IconButton icon="close" label={t('common.close')} onPress={() => void dismissResult()} />
      ) : (
        <IconButton
          icon={isRunning ? 'pause' : 'play'}
          color="primary"
          label={t(`focus.${action}`)}
          onPress={() => void applyAction(action)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: 10, marginTop: spacing.sm, borderRadius: radius.button },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: 14,
  },
  title: { flex: 1 },
  countdown: { fontVariant: ['tabular-nums'] },
});
