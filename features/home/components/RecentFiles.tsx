import type { ReactNode } from 'react';
import { SectionTitle } from '@/components/SectionTitle';
import { SkeletonRows } from '@/components/SkeletonRows';
import { palette } from '@/constants/theme';
import { FileRow } from '@/features/library/components/FileRow';
import type { LibraryFile } from '@/features/library/libraryFile';
import { useLibraryFiles, useLibraryIndex, useRecentEntries } from '@/features/library/useLibraryFiles';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTranslation } from '@/hooks/useTranslation';
import { PromptCard } from './PromptCard';

const MAX_ROW_COUNT = 3;

function selectLatest<Item>(items: Item[], getInstant: (item: Item) => string): Item[] {
  const latestInstants = items.map(getInstant).sort().slice(-MAX_ROW_COUNT).reverse();
  const latestItems = latestInstants.flatMap((instant) =>
    items.filter((item) => getInstant(item) === instant),
  );
  return [...new Set(latestItems)].slice(0, MAX_ROW_COUNT);
}

/** Returns the files that were made or opened last, reading only the candidates' records. */
function useLatestFiles(): { files: LibraryFile[]; isLoading: boolean } {
  const newestEntries = selectLatest(useLibraryIndex(), (entry) => entry.createdAt);
  const openedEntries = useRecentEntries().entries.slice(0, MAX_ROW_COUNT);
  const { files, isLoading } = useLibraryFiles([
    ...new Set([...newestEntries, ...openedEntries].map(({ id }) => id)),
  ]);
  return { files: selectLatest(files, (file) => file.lastOpenedAt ?? file.createdAt), isLoading };
}

export function RecentFiles(): ReactNode {
  const navigation = useAppNavigation();
  const { t } = useTranslation();
  const { files, isLoading } = useLatestFiles();
  const action = {
    label: t('common.tabs.Library'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Library' }),
  };
  return (
    <>
      <SectionTitle title={t('home.recentFiles')} action={action} />
      {files.map((file) => (
        <FileRow
          key={file.id}
          file={file}
          onPress={() => navigation.navigate('Viewer', { fileId: file.id })}
        />
      ))}
      {files.length === 0 && isLoading && <SkeletonRows rowCount={1} />}
      {files.length === 0 && !isLoading && (
        <PromptCard
          icon="file-document-multiple-outline"
          accent={palette.blue}
          title={t('home.noFiles')}
          subtitle={t('home.openTools')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Tools' })}
        />
      )}
    </>
  );
}
