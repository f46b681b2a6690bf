import { useState } from 'react';
import { showToast } from '@/components/Toast';
import { MAX_BATCH_FILE_COUNT } from '@/constants/limits';
import { translateJobFailure } from '@/features/tools/translateJobFailure';
import { useRuntime } from '@/hooks/useRuntime';
import { useTranslation } from '@/hooks/useTranslation';
import { MIME_TYPES } from '@/services/files/fileFormats';
import { importFiles } from './importFiles';

export interface FileImport {
  isImporting: boolean;
  /** Opens the system picker and reports the outcome in a toast. */
  startImport(): Promise<void>;
}

export function useFileImport(onImported: () => void): FileImport {
  const runtime = useRuntime();
  const translation = useTranslation();
  const { t } = translation;
  const [isImporting, setIsImporting] = useState(false);

  async function pickAndImport(): Promise<void> {
    const { filePicker } = runtime.services;
    const maxFileCount = MAX_BATCH_FILE_COUNT;
    const pickedFiles = await filePicker.pickDocuments({
      maxFileCount,
      mimeTypes: [MIME_TYPES.pdf, 'image/*'],
    });
    if (pickedFiles.length > maxFileCount) {
      pickedFiles.forEach((file) => filePicker.releaseFile(file));
      return showToast({ tone: 'warning', message: t('library.import.tooMany', { count: maxFileCount }) });
    }
    const failures = await importFiles(runtime, pickedFiles);
    const [firstFailure] = failures;
    if (failures.length < pickedFiles.length) onImported();
    if (firstFailure) {
      const reason = translateJobFailure(translation, firstFailure.failure);
      const key = failures.length > 1 ? 'library.import.severalFailed' : 'library.import.failed';
      showToast({
        tone: 'danger',
        message: t(key, { name: firstFailure.name, count: failures.length, reason }),
      });
    } else if (pickedFiles.length > 0) {
      showToast({ tone: 'success', message: t('library.import.done', { count: pickedFiles.length }) });
    }
  }

  return {
    isImporting,
    async startImport() {
      if (isImporting) return;
      setIsImporting(true);
      await pickAndImport().catch(() =>
        showToast({ tone: 'danger', message: t('library.import.pickerFailed') }),
      );
      setIsImporting(false);
    },
  };
}
