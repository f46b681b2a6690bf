import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { createLibraryStore } from '@/features/library/libraryStore';
import { useFeatureStore } from '@/hooks/useRuntime';
import { useTranslation } from '@/hooks/useTranslation';
import type { ImageFormat } from '@/services/interfaces/ImageCodec';
import { findItem, type ProcessingJob } from '../jobs/processingJob';
import type { ResultSummary } from '../jobs/summarizeResult';
import type { JobRun } from '../jobs/useJobRun';
import { translateJobFailure } from '../translateJobFailure';

const LOSSY_FORMATS: ImageFormat[] = ['jpg', 'webp'];
const MAX_FAILURE_COUNT = 3;

interface ResultNoticesProps {
  run: JobRun;
  job: ProcessingJob;
  summary: ResultSummary;
}

/** Says which files failed and which could not be made smaller. */
export function ResultNotices({ run, job, summary }: ResultNoticesProps): ReactNode {
  const translation = useTranslation();
  const { t } = translation;
  const libraryStore = useFeatureStore(createLibraryStore);
  const unchangedPngItems = job.items.filter((item) => item.notice === 'pngNotSmaller');

  function compressPngsAs(outputFormat: ImageFormat): void {
    const inputs = run.inputs.filter(({ path }) => findItem(job, path)?.notice === 'pngNotSmaller');
    void libraryStore.deleteFiles(unchangedPngItems.flatMap((item) => item.outputFileIds));
    run.startJob(job.tool, { ...job.options, outputFormat }, inputs);
  }

  return (
    <>
      {summary.failedInputs.slice(0, MAX_FAILURE_COUNT).map(({ input: { id, name }, failure }) => (
        <Notice
          key={id}
          tone="danger"
          message={t('tools.errors.withFileName', {
            name,
            reason: translateJobFailure(translation, failure),
          })}
        />
      ))}
      {job.items.every((item) => item.notice === 'alreadySmall') && (
        <Notice message={t('tools.result.alreadySmall')} />
      )}
      {unchangedPngItems.length > 0 && (
        <>
          <Notice message={t('tools.result.pngNotSmaller')} />
          <Row>
            {LOSSY_FORMATS.map((format) => (
              <Button
                key={format}
                variant="secondary"
                label={t('tools.result.compressAs', { format: format.toUpperCase() })}
                onPress={() => compressPngsAs(format)}
                style={styles.button}
              />
            ))}
          </Row>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
