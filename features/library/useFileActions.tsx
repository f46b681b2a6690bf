import { useRef, useState, type ReactNode } from 'react';
import { ProgressDialog } from '@/components/ProgressDialog';
import { showToast } from '@/components/Toast';
import { useDeletionGuard } from '@/features/attachments/useDeletionGuard';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFeatureStore, useServices } from '@/hooks/useRuntime';
import { useTranslation } from '@/hooks/useTranslation';
import { classifyError } from '@/services/jobs/classifyError';
import { shareAsZip, toExportedFile } from './exportFiles';
import type { LibraryFile } from './libraryFile';
import { createLibraryStore } from './libraryStore';

/** Each action reports its own failure in a toast, and never rejects. */
export interface FileActions {
  openFile(file: Pick<LibraryFile, 'id'>): void;
  /** Shares several files as one ZIP archive. */
  shareFiles(files: LibraryFile[]): Promise<void>;
  saveToDevice(files: LibraryFile[]): Promise<void>;
  /** Asks first when a file is attached to a task or block, then calls `onConfirm`, deletes and offers Undo. */
  deleteFiles(files: Pick<LibraryFile, 'id'>[], onConfirm?: () => void): Promise<void>;
  /** The question about attached files. A screen that deletes files must render it. */
  deletionDialog: ReactNode;
  /** The progress of an archive, with Cancel. A screen that shares several files must render it. */
  progressDialog: ReactNode;
}

export function useFileActions(): FileActions {
  const services = useServices();
  const library = useFeatureStore(createLibraryStore);
  const navigation = useAppNavigation();
  const { t } = useTranslation();
  const { confirmDeletion, deletionDialog } = useDeletionGuard();
  const [zipPercent, setZipPercent] = useState<number>();
  // Android rejects a second share sheet or directory picker while the first is open.
  const activeExportRef = useRef<AbortController>(null);

  function reportFailure(error: unknown, fallbackCode: 'shareFailed' | 'saveFailed'): void {
    const { code } = classifyError(error, services.fileStore);
    if (code === 'interrupted') return;
    const isKnown = code === 'notEnoughSpace' || code === 'fileTooLarge';
    showToast({ tone: 'danger', message: t(`library.errors.${isKnown ? code : fallbackCode}`) });
  }

  async function runExport(
    files: LibraryFile[],
    fallbackCode: 'shareFailed' | 'saveFailed',
    exportFiles: (signal: AbortSignal) => Promise<void>,
  ): Promise<void> {
    const missingFile = files.find(({ uri }) => services.fileStore.getFileSize(uri) === null);
    if (missingFile) {
      return showToast({
        tone: 'danger',
        message: t('library.errors.missingFile', { name: missingFile.name }),
      });
    }
    if (activeExportRef.current) return;
    activeExportRef.current = new AbortController();
    await exportFiles(activeExportRef.current.signal).catch((error) => reportFailure(error, fallbackCode));
    activeExportRef.current = null;
    setZipPercent(undefined);
  }

  async function shareFiles([firstFile, ...otherFiles]: LibraryFile[], signal: AbortSignal): Promise<void> {
    if (!firstFile) return;
    if (otherFiles.length === 0) return services.fileSharer.shareFile(toExportedFile(firstFile));
    await shareAsZip(services, [firstFile, ...otherFiles], {
      signal,
      onProgress: (fraction) => setZipPercent(Math.floor(fraction * 100)),
      onWritten: () => setZipPercent(undefined),
    });
  }

  async function saveToDevice(files: LibraryFile[]): Promise<void> {
    const isSaved = await services.fileSharer.saveToDevice(files.map(toExportedFile));
    if (isSaved) showToast({ tone: 'success', message: t('library.savedToDevice', { count: files.length }) });
  }

  return {
    openFile: ({ id }) => navigation.navigate('Viewer', { fileId: id }),
    shareFiles: (files) => runExport(files, 'shareFailed', (signal) => shareFiles(files, signal)),
    saveToDevice: (files) => runExport(files, 'saveFailed', () => saveToDevice(files)),
    async deleteFiles(files, onConfirm) {
      const fileIds = files.map(({ id }) => id);
      if (!(await confirmDeletion(fileIds))) return;
      onConfirm?.();
      const { fileCount, undoDeletion } = await library.deleteFiles(fileIds);
      // After a double tap, a second toast would replace the one whose Undo restores the files.
      if (fileCount === 0) return;
      async function handleUndo(): Promise<void> {
        if (!(await undoDeletion())) showToast({ tone: 'warning', message: t('library.errors.undoExpired') });
      }
      showToast({
        icon: 'trash-can-outline',
        message: t('library.deleted', { count: fileCount }),
        action: { label: t('common.undo'), onPress: handleUndo },
      });
    },
    deletionDialog,
    progressDialog: zipPercent !== undefined && (
      <ProgressDialog
        title={t('library.zip.title')}
        message={t('library.zip.message')}
        percent={zipPercent}
        onCancel={() => activeExportRef.current?.abort()}
      />
    ),
  };
}
