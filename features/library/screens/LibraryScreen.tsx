import { useState, type ReactNode } from 'react';
import { ActionSheet } from '@/components/ActionSheet';
import { ChoiceChips } from '@/components/Chip';
import { FloatingButton } from '@/components/FloatingButton';
import type { HeaderAction } from '@/components/HeaderButton';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import type { IconName } from '@/constants/icons';
import { useTranslation } from '@/hooks/useTranslation';
import { LibraryList } from '../components/LibraryList';
import { SelectionBar } from '../components/SelectionBar';
import { SORT_ORDERS, type SortOrder } from '../libraryIndex';
import { useFileActions } from '../useFileActions';
import { useFileImport } from '../useFileImport';
import { useFileMenu } from '../useFileMenu';
import { useFileRecovery } from '../useFileRecovery';
import { useFileSelection } from '../useFileSelection';
import { LIBRARY_FILTERS, useLibraryView } from '../useLibraryView';

const SORT_ICONS: Record<SortOrder, IconName> = {
  newest: 'sort-calendar-descending',
  oldest: 'sort-calendar-ascending',
  nameAscending: 'sort-alphabetical-ascending',
  nameDescending: 'sort-alphabetical-descending',
};

export function LibraryScreen(): ReactNode {
  const { t } = useTranslation();
  const view = useLibraryView();
  const selection = useFileSelection(view.entries);
  const actions = useFileActions();
  const { openMenu, menuOverlay } = useFileMenu(actions, {
    onSelect: ({ id }) => selection.selectFiles([id]),
  });
  const { isImporting, startImport } = useFileImport(view.showAllFiles);
  const [isSortOpen, setIsSortOpen] = useState(false);
  useFileRecovery();

  const isEmpty = view.entries.length === 0;
  const isAllSelected = !isEmpty && selection.ids.length === view.entries.length;
  const selectionActions: HeaderAction[] = [
    {
      icon: isAllSelected ? 'select-off' : 'select-all',
      label: t(isAllSelected ? 'library.selection.none' : 'library.selection.all'),
      onPress: () => selection.selectFiles(isAllSelected ? [] : view.entries.map(({ id }) => id)),
    },
    { icon: 'close', label: t('library.selection.end'), onPress: selection.endSelection },
  ];
  const browsingActions: HeaderAction[] = [
    view.query === undefined
      ? { icon: 'magnify', label: t('common.search'), onPress: () => view.setQuery('') }
      : { icon: 'close', label: t('library.closeSearch'), onPress: () => view.setQuery(undefined) },
    {
      icon: 'sort',
      label: t('library.sort.title'),
      isDisabled: view.filter === 'recent',
      onPress: () => setIsSortOpen(true),
    },
    {
      icon: 'check-circle-outline',
      label: t('library.selection.startMany'),
      isDisabled: isEmpty,
      onPress: () => selection.selectFiles([]),
    },
  ];
  const fileCountText =
    view.totalCount > 0 ? t('library.fileCount', { count: view.entries.length }) : t('library.noFiles');

  return (
    <Screen
      title={t('common.tabs.Library')}
      subtitle={
        selection.isActive ? t('library.selection.count', { count: selection.ids.length }) : fileCountText
      }
      actions={selection.isActive ? selectionActions : browsingActions}
      headerContent={
        view.query !== undefined && (
          <SearchField autoFocus label={t('library.search')} query={view.query} onChange={view.setQuery} />
        )
      }
      toolbar={
        <>
          <ChoiceChips
            choices={LIBRARY_FILTERS.map((value) => ({ value, label: t(`library.filters.${value}`) }))}
            value={view.filter}
            onChange={view.setFilter}
          />
          {isImporting && <Notice icon="timer-sand" message={t('library.import.working')} />}
        </>
      }
      footer={selection.isActive && <SelectionBar selection={selection} actions={actions} />}
    >
      <LibraryList view={view} selection={selection} onOpen={actions.openFile} onOpenMenu={openMenu} />
      {!selection.isActive && view.query === undefined && (
        <FloatingButton label={t('library.import.action')} onPress={startImport} />
      )}
      {isSortOpen && (
        <ActionSheet
          title={t('library.sort.title')}
          actions={SORT_ORDERS.map((order) => ({
            label: t(`library.sort.${order}`),
            icon: SORT_ICONS[order],
            isSelected: order === view.sortOrder,
            onPress: () => view.setSortOrder(order),
          }))}
          onClose={() => setIsSortOpen(false)}
        />
      )}
      {menuOverlay}
      {actions.progressDialog}
      {actions.deletionDialog}
    </Screen>
  );
}
