import { useEffect, useEffectEvent } from 'react';
import { showToast } from '@/components/Toast';
import { useRuntime } from '@/hooks/useRuntime';
import { useTranslation } from '@/hooks/useTranslation';
import { recoverFiles } from './recoverFiles';

// Listing thousands of files blocks the thread, so it waits until the first rows are drawn.
const RECOVERY_DELAY_MS = 600;

export function useFileRecovery(): void {
  const runtime = useRuntime();
  const { t } = useTranslation();
  const runRecovery = useEffectEvent(async () => {
    const count = await recoverFiles(runtime, t('library.recovered.name'));
    if (count > 0) showToast({ tone: 'success', message: t('library.recovered.notice', { count }) });
  });
  useEffect(() => {
    const timer = setTimeout(() => void runRecovery(), RECOVERY_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
}
