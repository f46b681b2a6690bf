import { useState, type ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import { useUnsavedChangesGuard } from '@/components/useUnsavedChangesGuard';
import { JobFooter } from '@/features/tools/components/JobFooter';
import { ResultSheet } from '@/features/tools/components/ResultSheet';
import { SignatureNotice } from '@/features/tools/components/SignatureNotice';
import type { InputFile } from '@/features/tools/inputs/InputFile';
import type { InputFiles } from '@/features/tools/inputs/useInputFiles';
import { useJobRun } from '@/features/tools/jobs/useJobRun';
import { useTranslation } from '@/hooks/useTranslation';
import { toggleItem } from '@/utils/toggleItem';
import { toReorderOptions, type Arrangement } from '../arrangement';
import { useArrangement } from '../useArrangement';
import { PageActions } from './PageActions';
import { PageGrid } from './PageGrid';
import { SelectionSummary } from './SelectionSummary';

interface PageOrganizerProps {
  files: InputFiles;
  input: InputFile;
  pageCount: number;
}

export function PageOrganizer({ files, input, pageCount }: PageOrganizerProps): ReactNode {
  const { t } = useTranslation();
  const run = useJobRun(files);
  const history = useArrangement(pageCount);
  const { pages } = history;
  const [selectedNumbers, setSelectedNumbers] = useState<number[]>([]);
  const [submittedPages, setSubmittedPages] = useState<Arrangement>();
  const selection = new Set(selectedNumbers);
  const hasOutput = run.isRunning || run.job?.state === 'done';
  const isSaved = submittedPages === pages && hasOutput;
  const { discardDialog, leaveScreen } = useUnsavedChangesGuard(history.isChanged && !isSaved);

  /** Retry would repeat the failed job's pages, which an edit makes out of date. */
  function dismissFailure(): void {
    if (run.job?.state === 'failed') run.dismissJob();
  }

  function changePages(nextPages: Arrangement): void {
    dismissFailure();
    history.changePages(nextPages);
    if (nextPages.length < pages.length) setSelectedNumbers([]);
  }

  function undoChange(): void {
    dismissFailure();
    history.undoChange();
  }

  function savePages(): void {
    setSubmittedPages(pages);
    run.startJob('reorderPages', toReorderOptions(pages));
  }

  function extractPages(selectedPages: Arrangement): void {
    const options = toReorderOptions(selectedPages);
    setSubmittedPages(undefined);
    // Only `reorderPages` can rotate.
    if (selectedPages.some(({ rotationDegrees }) => rotationDegrees !== 0))
      run.startJob('reorderPages', options);
    else run.startJob('extractPages', { pageRanges: options.pageOrder.join(',') });
  }

  return (
    <Screen
      title={t('tools.catalog.reorderPages.title')}
      subtitle={`${t('library.pageCount', { count: pages.length })} · ${input.name}`}
      actions={[{ icon: 'undo', label: t('common.undo'), isDisabled: !history.canUndo, onPress: undoChange }]}
      footer={
        <>
          {selection.size > 0 && !run.isRunning && (
            <PageActions
              pages={pages}
              selection={selection}
              onChange={changePages}
              onExtract={extractPages}
            />
          )}
          <JobFooter
            run={run}
            label={t('viewer.organizer.save')}
            isDisabled={!history.isChanged && run.job?.state !== 'failed'}
            onRun={savePages}
          />
        </>
      }
    >
      <SelectionSummary
        selectedCount={selection.size}
        onSelectAll={() => setSelectedNumbers(pages.map(({ pageNumber }) => pageNumber))}
        onClear={() => setSelectedNumbers([])}
      >
        <SignatureNotice inputs={[input]} />
      </SelectionSummary>
      <PageGrid
        source={input}
        pages={pages}
        selection={selection}
        onToggle={(pageNumber) => setSelectedNumbers((pageNumbers) => toggleItem(pageNumbers, pageNumber))}
        onChange={changePages}
      />
      <ResultSheet run={run} onSave={isSaved ? leaveScreen : undefined} />
      {discardDialog}
    </Screen>
  );
}
