import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { ScrollContent, useContentPadding } from '@/components/ScrollContent';
import { SkeletonRows } from '@/components/SkeletonRows';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useNow';
import { useTranslation } from '@/hooks/useTranslation';
import { toCalendarDate } from '@/utils/calendarDate';
import type { LibraryFile } from '../libraryFile';
import type { FileSelection } from '../useFileSelection';
import type { LibraryView } from '../useLibraryView';
import { FileRow } from './FileRow';
import { IndexedFileRow } from './IndexedFileRow';
import { RecentFiles } from './RecentFiles';

const EMPTY_ICONS = {
  all: 'plus',
  recent: 'history',
  pdf: 'file-document-outline',
  image: 'image-outline',
  noMatch: 'magnify',
} as const;

function EmptyLibrary({ view }: { view: LibraryView }): ReactNode {
  const navigation = useAppNavigation();
  const { t } = useTranslation();
  const reason = view.query?.trim() ? 'noMatch' : view.filter;
  const action =
    view.totalCount > 0
      ? { label: t('library.empty.showAll'), onPress: view.showAllFiles }
      : {
          label: t('library.empty.openTools'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Tools' }),
        };
  return (
    <EmptyState
      icon={EMPTY_ICONS[reason]}
      title={t(`library.empty.${reason}.title`)}
      message={t(`library.empty.${reason}.message`)}
      action={action}
    />
  );
}

interface LibraryListProps {
  view: LibraryView;
  selection: FileSelection;
  onOpen(file: LibraryFile): void;
  onOpenMenu(file: LibraryFile): void;
}

export function LibraryList({ view, selection, onOpen, onOpenMenu }: LibraryListProps): ReactNode {
  const { t, formatRelativeDate } = useTranslation();
  const today = useToday();
  const padding = useContentPadding({ hasFloatingButton: !selection.isActive });

  function renderRow(file: LibraryFile): ReactNode {
    const instant = (view.filter === 'recent' && file.lastOpenedAt) || file.createdAt;
    const menuLabel = t('library.actions.more', { name: file.name });
    return (
      <FileRow
        file={file}
        note={formatRelativeDate(toCalendarDate(new Date(instant)), today)}
        isSelected={selection.isActive ? selection.ids.includes(file.id) : undefined}
        onPress={() => (selection.isActive ? selection.toggleFile(file.id) : onOpen(file))}
        onLongPress={() => selection.toggleFile(file.id)}
        control={
          !selection.isActive && (
            <IconButton icon="dots-vertical" label={menuLabel} onPress={() => onOpenMenu(file)} />
          )
        }
      />
    );
  }

  if (view.isLoading || view.entries.length === 0) {
    return <ScrollContent>{view.isLoading ? <SkeletonRows /> : <EmptyLibrary view={view} />}</ScrollContent>;
  }
  return (
    <FlashList
      // A new key returns to the top.
      key={`${view.filter}/${view.sortOrder}/${view.query}`}
      data={view.entries}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <IndexedFileRow entry={item} renderRow={renderRow} />}
      contentContainerStyle={padding}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // The default would leave a new first row above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        view.filter === 'all' && view.query === undefined ? (
          <RecentFiles
            isDisabled={selection.isActive}
            onOpen={onOpen}
            onShowAll={() => view.setFilter('recent')}
          />
        ) : null
      }
    />
  );
}
