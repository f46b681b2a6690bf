import { useIsFocused } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import type { LibraryFile } from '@/features/library/libraryFile';
import { createLibraryStore } from '@/features/library/libraryStore';
import { PasswordPrompt } from '@/features/tools/components/PasswordPrompt';
import { useFeatureStore, useServices } from '@/hooks/useRuntime';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import type { PdfViewerErrorCode, PdfViewerHandle } from '@/services/interfaces/PdfViewer';
import { useSavedPageNumber } from '../useSavedPageNumber';
import { FloatingControls } from './FloatingControls';
import { LockedFile } from './LockedFile';
import { PageNumberDialog } from './PageNumberDialog';
import { PageStepper } from './PageStepper';
import { UnreadableFile } from './UnreadableFile';

function PasswordRequest({
  file,
  onUnlock,
}: {
  file: LibraryFile;
  onUnlock(password: string): void;
}): ReactNode {
  const [isPromptOpen, setIsPromptOpen] = useState(true);
  return (
    <>
      <LockedFile onEnterPassword={() => setIsPromptOpen(true)} />
      {isPromptOpen && (
        <PasswordPrompt
          file={{ name: file.name, path: file.uri }}
          onUnlock={onUnlock}
          onClose={() => setIsPromptOpen(false)}
        />
      )}
    </>
  );
}

interface PdfDocumentViewProps {
  file: LibraryFile;
  requestedPageNumber?: number;
}

export function PdfDocumentView({ file, requestedPageNumber }: PdfDocumentViewProps): ReactNode {
  const { PdfViewer, fileStore } = useServices();
  const library = useFeatureStore(createLibraryStore);
  const { colors, colorScheme } = useTheme();
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const viewerRef = useRef<PdfViewerHandle>(null);
  const [pageNumber, setPageNumber] = useSavedPageNumber(file, requestedPageNumber);
  const [pageCount, setPageCount] = useState(0);
  const [password, setPassword] = useState<string>();
  const [errorCode, setErrorCode] = useState<PdfViewerErrorCode>();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function handleLoad(loadedPageCount: number): void {
    setPageCount(loadedPageCount);
    // The page count of an imported protected file is unknown until it is opened.
    if (file.pageCount === undefined) void library.updateFile(file.id, { pageCount: loadedPageCount });
  }

  function unlockFile(verifiedPassword: string): void {
    setPassword(verifiedPassword);
    setErrorCode(undefined);
  }

  function goToPage(targetPageNumber: number): void {
    setPageNumber(targetPageNumber);
    viewerRef.current?.goToPage(targetPageNumber);
  }

  if (errorCode === 'passwordRequired' && password === undefined)
    return <PasswordRequest file={file} onUnlock={unlockFile} />;
  if (errorCode) return <UnreadableFile />;
  // Unmounted while another screen covers it, because only two native views may exist at once.
  if (!isFocused) return null;
  return (
    <>
      <PdfViewer
        key={colorScheme}
        ref={viewerRef}
        source={{ path: file.uri, uri: fileStore.getUri(file.uri), password }}
        initialPageNumber={pageNumber}
        backgroundColor={colors.border}
        onLoad={handleLoad}
        onPageChange={setPageNumber}
        onError={setErrorCode}
      />
      {pageCount > 1 && (
        <FloatingControls>
          <PageStepper
            pageNumber={pageNumber}
            pageCount={pageCount}
            onChange={goToPage}
            onPressNumber={() => setIsDialogOpen(true)}
          />
        </FloatingControls>
      )}
      {isDialogOpen && (
        <PageNumberDialog
          title={t('viewer.goToPage')}
          submitLabel={t('viewer.go')}
          pageCount={pageCount}
          onSubmit={goToPage}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
