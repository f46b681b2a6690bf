import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import type { ScreenProps } from '@/constants/routes';
import { InputSheets } from '@/features/tools/components/InputSheets';
import { useInputFiles } from '@/features/tools/inputs/useInputFiles';
import { PdfInputStatus } from '@/features/viewer/components/PdfInputStatus';
import { useTranslation } from '@/hooks/useTranslation';
import { PageOrganizer } from '../components/PageOrganizer';

export function OrganizerScreen({ route }: ScreenProps<'Organizer'>): ReactNode {
  const { t } = useTranslation();
  const fileId = route.params?.fileId;
  const files = useInputFiles({ kind: 'pdf', maxFileCount: 1, initialFileIds: fileId ? [fileId] : [] });
  const [input] = files.inputs;
  if (input?.pageCount && !input.failure) {
    return <PageOrganizer key={input.id} files={files} input={input} pageCount={input.pageCount} />;
  }
  return (
    <Screen title={t('tools.catalog.reorderPages.title')} subtitle={input?.name}>
      <PdfInputStatus
        files={files}
        icon="view-grid-outline"
        title={t('viewer.organizer.emptyTitle')}
        message={t('tools.catalog.reorderPages.description')}
        actionLabel={t('viewer.choosePdf')}
      />
      <InputSheets files={files} />
    </Screen>
  );
}
