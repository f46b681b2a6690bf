import { useState, type ReactNode } from 'react';
import { ActionBar } from '@/components/ActionBar';
import { ActionSheet } from '@/components/ActionSheet';
import { showToast } from '@/components/Toast';
import { PageNumberDialog } from '@/features/viewer/components/PageNumberDialog';
import { useTranslation } from '@/hooks/useTranslation';
import {
  keepPages,
  movePages,
  removePages,
  rotatePages,
  type Arrangement,
  type PageSelection,
} from '../arrangement';

interface PageActionsProps {
  pages: Arrangement;
  selection: PageSelection;
  onChange(pages: Arrangement): void;
  onExtract(pages: Arrangement): void;
}

/** What can be done with the selected pages. Move is the alternative to dragging. */
export function PageActions({ pages, selection, onChange, onExtract }: PageActionsProps): ReactNode {
  const { t } = useTranslation();
  const [moveStep, setMoveStep] = useState<'menu' | 'position'>();
  const closeMove = (): void => setMoveStep(undefined);
  const firstIndex = pages.findIndex(({ pageNumber }) => selection.has(pageNumber));
  const moveToIndex = (targetIndex: number): void => onChange(movePages(pages, selection, targetIndex));

  function deleteSelection(): void {
    const remainingPages = removePages(pages, selection);
    if (remainingPages.length > 0) onChange(remainingPages);
    else showToast({ tone: 'warning', message: t('viewer.organizer.keepOnePage') });
  }

  return (
    <>
      <ActionBar
        actions={[
          {
            label: t('viewer.organizer.rotate'),
            icon: 'rotate-right',
            onPress: () => onChange(rotatePages(pages, selection)),
          },
          {
            label: t('viewer.organizer.move.action'),
            icon: 'swap-horizontal',
            onPress: () => setMoveStep('menu'),
          },
          {
            label: t('viewer.organizer.extract'),
            icon: 'file-export-outline',
            onPress: () => onExtract(keepPages(pages, selection)),
          },
          {
            label: t('common.delete'),
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: deleteSelection,
          },
        ]}
      />
      {moveStep === 'menu' && (
        <ActionSheet
          title={t('viewer.organizer.move.title', { count: selection.size })}
          actions={[
            {
              label: t('viewer.organizer.move.earlier'),
              icon: 'arrow-left',
              onPress: () => moveToIndex(firstIndex - 1),
            },
            {
              label: t('viewer.organizer.move.later'),
              icon: 'arrow-right',
              onPress: () => moveToIndex(firstIndex + 1),
            },
            { label: t('viewer.organizer.move.toStart'), icon: 'page-first', onPress: () => moveToIndex(0) },
            {
              label: t('viewer.organizer.move.toEnd'),
              icon: 'page-last',
              onPress: () => moveToIndex(pages.length),
            },
            {
              label: t('viewer.organizer.move.toPosition'),
              icon: 'numeric',
              onPress: () => setMoveStep('position'),
            },
          ]}
          onClose={closeMove}
        />
      )}
      {moveStep === 'position' && (
        <PageNumberDialog
          title={t('viewer.organizer.move.toPosition')}
          submitLabel={t('viewer.organizer.move.action')}
          pageCount={pages.length}
          onSubmit={(pageNumber) => moveToIndex(pageNumber - 1)}
          onClose={closeMove}
        />
      )}
    </>
  );
}
