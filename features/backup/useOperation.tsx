import { useRef, useState, type ReactNode } from 'react';
import { ProgressDialog } from '@/components/ProgressDialog';
import { useServices } from '@/hooks/useRuntime';
import { useTranslation } from '@/hooks/useTranslation';
import { classifyError } from '@/services/jobs/classifyError';
import { BackupError } from './BackupError';
import type { OperationOptions } from './trackProgress';

type OperationName = 'backingUp' | 'checking' | 'restoring';

export interface Operation {
  /** Runs `task` behind a progress dialog. A failure becomes `failureMessage`; a cancellation does not. */
  runOperation(name: OperationName, task: (options: OperationOptions) => Promise<void>): Promise<void>;
  /** Must be rendered by the screen. */
  progressDialog: ReactNode;
  failureMessage: string | undefined;
}

export function useOperation(): Operation {
  const { t } = useTranslation();
  const { fileStore } = useServices();
  const [name, setName] = useState<OperationName>();
  const [percent, setPercent] = useState(0);
  const [failureCode, setFailureCode] = useState<
    BackupError['code'] | 'notEnoughSpace' | 'fileTooLarge' | 'unexpected'
  >();
  const controllerRef = useRef<AbortController>(null);

  function reportFailure(error: unknown): void {
    if (error instanceof BackupError) return setFailureCode(error.code);
    const { code } = classifyError(error, fileStore);
    if (code === 'interrupted') return;
    setFailureCode(code === 'notEnoughSpace' || code === 'fileTooLarge' ? code : 'unexpected');
  }

  return {
    async runOperation(operationName, task) {
      if (controllerRef.current) return;
      controllerRef.current = new AbortController();
      setFailureCode(undefined);
      setPercent(0);
      setName(operationName);
      const onProgress = (fraction: number): void => setPercent(Math.floor(fraction * 100));
      await task({ signal: controllerRef.current.signal, onProgress }).catch(reportFailure);
      controllerRef.current = null;
      setName(undefined);
    },
    progressDialog: name && (
      <ProgressDialog
        title={t(`backup.operations.${name}`)}
        message={t('backup.keepOpen')}
        percent={percent}
        onCancel={() => controllerRef.current?.abort()}
      />
    ),
    failureMessage: failureCode && t(`backup.errors.${failureCode}`),
  };
}
