import { useState, type ReactNode } from 'react';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import type { ScreenProps } from '@/constants/routes';
import { InputSheets } from '@/features/tools/components/InputSheets';
import { useInputFiles } from '@/features/tools/inputs/useInputFiles';
import { PdfInputStatus } from '@/features/viewer/components/PdfInputStatus';
import { useTranslation } from '@/hooks/useTranslation';
import { toComparedDocument } from '../ComparedDocument';
import { FileSlot } from '../components/FileSlot';
import { PagePairList } from '../components/PagePairList';
import { ZoomedPair } from '../components/ZoomedPair';

export function CompareScreen({ route }: ScreenProps<'Compare'>): ReactNode {
  const { t } = useTranslation();
  const fileIds = route.params?.fileIds ?? [];
  const firstFiles = useInputFiles({ kind: 'pdf', maxFileCount: 1, initialFileIds: fileIds.slice(0, 1) });
  const secondFiles = useInputFiles({ kind: 'pdf', maxFileCount: 1, initialFileIds: fileIds.slice(1, 2) });
  const [zoomedPageNumber, setZoomedPageNumber] = useState<number>();
  const first = toComparedDocument(firstFiles.inputs[0]);
  const second = toComparedDocument(secondFiles.inputs[0]);
  const documents = first && second && { first, second };
  const isFirstPrompting = firstFiles.isSourceSheetOpen || firstFiles.promptedInput !== undefined;
  return (
    <Screen
      title={t('tools.catalog.compare.title')}
      subtitle={documents && t('viewer.compare.hint')}
      toolbar={
        <Row gap="sm">
          <FileSlot slot="first" files={firstFiles} />
          <FileSlot slot="second" files={secondFiles} />
        </Row>
      }
    >
      {documents ? (
        <PagePairList documents={documents} onOpenPair={setZoomedPageNumber} />
      ) : (
        <PdfInputStatus
          files={first ? secondFiles : firstFiles}
          icon="compare"
          title={t('viewer.compare.emptyTitle')}
          message={t('viewer.compare.emptyMessage')}
          actionLabel={t(first ? 'viewer.compare.chooseSecond' : 'viewer.compare.chooseFirst')}
        />
      )}
      {documents && zoomedPageNumber !== undefined && (
        <ZoomedPair
          documents={documents}
          pageNumber={zoomedPageNumber}
          onChange={setZoomedPageNumber}
          onClose={() => setZoomedPageNumber(undefined)}
        />
      )}
      <InputSheets files={isFirstPrompting ? firstFiles : secondFiles} />
    </Screen>
  );
}
