import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { SkeletonRows } from '@/components/SkeletonRows';
import type { ScreenProps } from '@/constants/routes';
import { LibraryPickerSheet } from '@/features/library/components/LibraryPickerSheet';
import { useFileImport } from '@/features/library/useFileImport';
import { useLibraryFiles, useLibraryIndex } from '@/features/library/useLibraryFiles';
import { useTranslation } from '@/hooks/useTranslation';
import { StudyPlanForm } from '../components/StudyPlanForm';

export function StudyPlanScreen({ route, navigation }: ScreenProps<'StudyPlan'>): ReactNode {
  const fileId = route.params?.fileId;
  const { files, isLoading } = useLibraryFiles(fileId === undefined ? [] : [fileId]);
  const file = files.find(({ kind }) => kind === 'pdf');
  const chooseFile = (id: string): void => navigation.setParams({ fileId: id });
  if (file) return <StudyPlanForm file={file} onFileChange={chooseFile} />;
  return <FileChoice isLoading={isLoading} onChoose={chooseFile} />;
}

function FileChoice({
  isLoading,
  onChoose,
}: {
  isLoading: boolean;
  onChoose(fileId: string): void;
}): ReactNode {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = (): void => setIsPickerOpen(true);
  const { isImporting, startImport } = useFileImport(openPicker);
  const hasPdf = useLibraryIndex().some(({ kind }) => kind === 'pdf');
  const importAction = { label: t('studyPlan.intro.import'), isBusy: isImporting, onPress: startImport };
  return (
    <Screen
      title={t('studyPlan.title')}
      subtitle={t('studyPlan.subtitle')}
      footer={hasPdf && <Button variant="link" {...importAction} />}
    >
      <ScrollContent>
        {isLoading ? (
          <SkeletonRows />
        ) : (
          <EmptyState
            icon="book-clock-outline"
            title={t('studyPlan.intro.title')}
            message={t('studyPlan.intro.message')}
            action={hasPdf ? { label: t('studyPlan.intro.choose'), onPress: openPicker } : importAction}
          />
        )}
      </ScrollContent>
      {isPickerOpen && (
        <LibraryPickerSheet
          kind="pdf"
          maxFileCount={1}
          onPick={([file]) => file && onChoose(file.id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}
