import { useEffect, useRef, useState } from 'react';
import { showToast } from '@/components/Toast';
import { describeFile } from '@/features/library/describeFile';
import { useRuntime } from '@/hooks/useRuntime';
import { useTranslation } from '@/hooks/useTranslation';
import { playSuccessHaptic } from '@/utils/playSuccessHaptic';
import { prepareDocument, type Preparation, type PreparationFailure } from './prepareDocument';

type PreparationRequest = Omit<Preparation, 'controller' | 'onProgress'>;

interface PreparationRun {
  /** Defined while the work runs. */
  percent: number | undefined;
  /** The last failure, with the inputs that caused it. */
  failedRun: { inputs: PreparationRequest['inputs']; result: PreparationFailure } | undefined;
  /** Resolves to true when the document was checked off. */
  startPreparation(request: PreparationRequest): Promise<boolean>;
  cancelPreparation(): void;
}

/** Runs one preparation at a time, and cancels it when the screen closes. */
export function usePreparation(): PreparationRun {
  const runtime = useRuntime();
  const translation = useTranslation();
  const [percent, setPercent] = useState<number>();
  const [failedRun, setFailedRun] = useState<PreparationRun['failedRun']>();
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function startPreparation(request: PreparationRequest): Promise<boolean> {
    if (controllerRef.current) return false;
    controllerRef.current = new AbortController();
    setFailedRun(undefined);
    setPercent(0);
    const result = await prepareDocument(runtime, {
      ...request,
      controller: controllerRef.current,
      onProgress: (fraction) => setPercent(Math.floor(fraction * 100)),
    });
    controllerRef.current = null;
    setPercent(undefined);
    if (result.state === 'checked') {
      const values = { name: request.document.name, details: describeFile(translation, result.file) };
      showToast({ tone: 'success', message: translation.t('applications.prepare.done', values) });
      playSuccessHaptic();
    } else if (result.state !== 'cancelled') {
      setFailedRun({ inputs: request.inputs, result });
    }
    return result.state === 'checked';
  }

  return { percent, failedRun, startPreparation, cancelPreparation: () => controllerRef.current?.abort() };
}
