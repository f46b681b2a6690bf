import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { showToast } from '@/components/Toast';
import { useNow } from '@/hooks/useNow';
import { useFeatureStore, useServices } from '@/hooks/useRuntime';
import { useTranslation } from '@/hooks/useTranslation';
import { getMinuteOfDay, MS_PER_MINUTE } from '@/utils/calendarDate';
import { clamp } from '@/utils/clamp';
import { formatCountdown, getElapsedMs, getEndTime, getRemainingMs } from '../focusRules';
import type { FocusSession } from '../focusSession';
import { createFocusStore } from '../focusStore';
import { FocusDial } from './FocusDial';
import { SessionBlockCard } from './SessionBlockCard';

// A smaller dial on a short screen leaves room for the checklist.
const DIAL_HEIGHT_RATIO = 0.32;
const MIN_DIAL_SIZE = 224;
const MAX_DIAL_SIZE = 290;

interface ActiveSessionProps {
  session: FocusSession;
  /** True when the user asked for a session on another block. */
  isOtherBlockRequested: boolean;
}

export function ActiveSession({ session, isOtherBlockRequested }: ActiveSessionProps): ReactNode {
  const { t, formatDuration } = useTranslation();
  const { clock } = useServices();
  const { applyAction } = useFeatureStore(createFocusStore);
  const isScreenVisible = useIsFocused();
  const [isConfirmingStop, setIsConfirmingStop] = useState(false);
  const isRunning = session.state === 'running';
  const action = isRunning ? 'pause' : 'resume';

  function stopSession(): void {
    const duration = formatDuration(Math.floor(getElapsedMs(session, clock.getNow()) / MS_PER_MINUTE));
    showToast({ icon: 'timer-outline', message: t('focus.stopped', { duration }) });
    void applyAction('stop');
  }

  const footer = (
    <Row gap="sm">
      <Button
        variant="secondary"
        icon="stop"
        label={t('focus.stop')}
        onPress={() => setIsConfirmingStop(true)}
      />
      <Button
        icon={isRunning ? 'pause' : 'play'}
        label={t(`focus.${action}`)}
        onPress={() => void applyAction(action)}
        style={styles.mainButton}
      />
    </Row>
  );

  return (
    <Screen
      title={t('focus.title')}
      subtitle={t('focus.sessionLength', { duration: formatDuration(session.plannedMin) })}
      footer={footer}
    >
      <ScrollContent>
        {isOtherBlockRequested && <Notice message={t('focus.otherSession')} />}
        <View style={styles.dial}>
          <Countdown session={session} />
        </View>
        <SessionBlockCard session={session} />
      </ScrollContent>
      {isRunning && isScreenVisible && <KeepAwake />}
      {isConfirmingStop && (
        <Dialog
          title={t('focus.stopTitle')}
          message={t('focus.stopMessage')}
          cancelLabel={t('focus.keepGoing')}
          actions={[{ label: t('focus.confirmStop'), variant: 'danger', onPress: stopSession }]}
          onClose={() => setIsConfirmingStop(false)}
        />
      )}
    </Screen>
  );
}

function Countdown({ session }: { session: FocusSession }): ReactNode {
  const { t, formatDuration, formatTime } = useTranslation();
  const { height } = useWindowDimensions();
  const remainingMs = getRemainingMs(session, useNow('second'));
  const endTime = getEndTime(session);
  const caption = endTime
    ? t('focus.endsAt', { time: formatTime(getMinuteOfDay(endTime)) })
    : t('focus.paused');
  // Whole minutes, so that a screen reader does not announce every second.
  const timeLeft = t('focus.timeLeft', { duration: formatDuration(Math.ceil(remainingMs / MS_PER_MINUTE)) });
  return (
    <FocusDial
      size={clamp(height * DIAL_HEIGHT_RATIO, MIN_DIAL_SIZE, MAX_DIAL_SIZE)}
      progress={remainingMs / (session.plannedMin * MS_PER_MINUTE)}
      value={formatCountdown(remainingMs)}
      caption={caption}
      label={`${timeLeft}, ${caption}`}
      isPaused={!endTime}
    />
  );
}

function KeepAwake(): ReactNode {
  // Releasing the lock rejects on Android when the activity has already been destroyed.
  useKeepAwake('focusSession', { suppressDeactivateWarnings: true });
  return null;
}

const styles = StyleSheet.create({
  dial: { flexGrow: 1, justifyContent: 'center' },
  mainButton: { flex: 1 },
});
