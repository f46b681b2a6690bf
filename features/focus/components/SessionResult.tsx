import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { ProgressRing } from '@/components/ProgressRing';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { spacing } from '@/constants/theme';
import type { Block } from '@/features/planner/block';
import { canBeDone } from '@/features/planner/blockRules';
import { getBlockTitle } from '@/features/planner/blockText';
import { createPlannerStore } from '@/features/planner/plannerStore';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFeatureStore } from '@/hooks/useRuntime';
import { useTranslation } from '@/hooks/useTranslation';
import { playSuccessHaptic } from '@/utils/playSuccessHaptic';
import type { FocusSession } from '../focusSession';
import { createFocusStore } from '../focusStore';
import { useSessionBlock } from '../useSessionBlock';
import { SessionBlockCard } from './SessionBlockCard';

export function SessionResult({ session }: { session: FocusSession }): ReactNode {
  const { t, formatDuration } = useTranslation();
  const navigation = useAppNavigation();
  const { dismissResult } = useFeatureStore(createFocusStore);
  const { setBlockDone } = useFeatureStore(createPlannerStore);
  const block = useSessionBlock(session);
  const duration = formatDuration(session.actualMin);
  useEffect(() => playSuccessHaptic(), []);

  function leaveScreen(): void {
    navigation.goBack();
    void dismissResult();
  }

  function markDone(finishedBlock: Block): void {
    void setBlockDone(finishedBlock, true);
    showToast({
      tone: 'success',
      message: t('focus.markedDone', { title: getBlockTitle(finishedBlock, t) }),
    });
    leaveScreen();
  }

  const footer =
    block && !block.done && canBeDone(block) ? (
      <>
        <Button icon="check" label={t('focus.markDone')} onPress={() => markDone(block)} />
        <Button variant="link" label={t('focus.notYet')} onPress={() => void dismissResult()} />
      </>
    ) : (
      <>
        <Button label={t('common.done')} onPress={leaveScreen} />
        <Button variant="link" label={t('focus.startAnother')} onPress={() => void dismissResult()} />
      </>
    );

  return (
    <Screen title={t('focus.title')} subtitle={t('focus.sessionLength', { duration })} footer={footer}>
      <ScrollContent>
        <View aria-live="polite" style={styles.result}>
          <ProgressRing progress={1} size={132} thickness={10} color="success">
            <Icon name="check-bold" size={56} color="success" />
          </ProgressRing>
          <Text role="heading" size="display" align="center" style={styles.heading}>
            {t('focus.completed')}
          </Text>
          <Text color="textSecondary" align="center">
            {t('focus.completedMessage', { duration })}
          </Text>
        </View>
        <SessionBlockCard session={session} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  result: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  heading: { marginTop: spacing.md },
});
