import { createLibraryStore } from '@/features/library/libraryStore';
import { getStartPage } from '@/features/studyPlan/pageRanges';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFeatureStore } from '@/hooks/useRuntime';
import type { Block } from './block';

/** Returns the function that opens an attached file. A study block's PDF opens within the block's pages. */
export function useOpenBlockFile({ study }: Pick<Block, 'study'>): (fileId: string) => Promise<void> {
  const navigation = useAppNavigation();
  const library = useFeatureStore(createLibraryStore);
  return async (fileId) => {
    if (study?.fileId !== fileId) return navigation.navigate('Viewer', { fileId });
    const [file] = await library.getFiles([fileId]);
    navigation.navigate('Viewer', { fileId, pageNumber: getStartPage(study, file?.lastPageNumber) });
  };
}
