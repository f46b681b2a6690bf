import { useEffect, useEffectEvent } from 'react';
import { createInboxStore } from '@/features/inbox/inboxStore';
import { createNavigationRef } from '@/hooks/createNavigationRef';
import { useRuntime } from '@/hooks/useRuntime';
import type { NotificationTap } from '@/services/interfaces/Notifier';
import { createReconciler } from './reconciler';
import { useOpenTarget } from './useOpenTarget';

/** Opens the target of each tapped notification, including the one that launched the app. */
export function useNotificationTaps(): void {
  const runtime = useRuntime();
  const openTarget = useOpenTarget();
  const handleTap = useEffectEvent(async ({ id, route }: NotificationTap) => {
    const navigation = runtime.getStore(createNavigationRef);
    // On a cold start this hook's effect runs before the root navigator's.
    if (!navigation.isReady()) await new Promise((resolve) => navigation.addListener('ready', resolve));
    openTarget(route);
    await runtime.getStore(createReconciler).reconcileReminders();
    await runtime.getStore(createInboxStore).markRead(id);
  });
  useEffect(() => runtime.services.notifier.addTapListener((tap) => void handleTap(tap)), [runtime]);
}
