import { useEffect, useEffectEvent } from 'react';
import { createInboxStore } from '@/features/inbox/inboxStore';
import { createNavigationRef } from '@/hooks/createNavigationRef';
import { useRuntime } from '@/hooks/useRuntime';
import type { NotificationTap } from '@/services/interfaces/Notifier';
import { createReconciler } from './reconciler';
import { showActionResult } from './showActionResult';
import { createTaskActionHandler } from './taskActionHandler';
import { useOpenTarget } from './useOpenTarget';

/** Opens the target of each tapped notification or applies its button, also for the tap that launched the app. */
export function useNotificationTaps(): void {
  const runtime = useRuntime();
  const openTarget = useOpenTarget();
  const handleTap = useEffectEvent(async ({ id, route, action }: NotificationTap) => {
    const navigation = runtime.getStore(createNavigationRef);
    // On a cold start this hook's effect runs before the root navigator's.
    if (!navigation.isReady()) await new Promise((resolve) => navigation.addListener('ready', resolve));
    if (action) {
      const result = await runtime.getStore(createTaskActionHandler).applyTaskAction({ id, route, action });
      showActionResult(runtime, result);
    } else {
      openTarget(route);
    }
    await runtime.getStore(createReconciler).reconcileReminders();
    await runtime.getStore(createInboxStore).markRead(id);
  });
  useEffect(() => runtime.services.notifier.addTapListener((tap) => void handleTap(tap)), [runtime]);
}
