import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import { SectionTitle } from '@/components/SectionTitle';
import { palette, spacing } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRecordKeys, useRecords } from '@/hooks/useRecords';
import { useFeatureStore } from '@/hooks/useRuntime';
import { useTranslation } from '@/hooks/useTranslation';
import { getTool } from '@/services/tools/toolCatalog';
import { CATEGORY_ACCENTS } from '../hubEntries';
import { createJobStore } from '../jobs/jobStore';
import {
  getFailure,
  getUnfinishedSources,
  jobCollection,
  needsInputs,
  sortNewestFirst,
  type ProcessingJob,
} from '../jobs/processingJob';
import { useJobPercent } from '../jobs/useJobRun';
import { translateJobFailure } from '../translateJobFailure';

function JobRow({ job }: { job: ProcessingJob }): ReactNode {
  const navigation = useAppNavigation();
  const translation = useTranslation();
  const { t } = translation;
  const jobStore = useFeatureStore(createJobStore);
  const percent = useJobPercent(job.id);
  const { icon, category } = getTool(job.tool);
  const failure = getFailure(job);
  const sources = getUnfinishedSources(job);
  const inputsText =
    sources.length === 1 ? sources[0]?.name : t('library.fileCount', { count: sources.length });
  const title = `${t(`tools.catalog.${job.tool}.title`)} · ${inputsText}`;
  return (
    <Card style={styles.card}>
      <ListRow
        title={title}
        subtitle={
          failure ? translateJobFailure(translation, failure) : `${t('tools.job.working')} ${percent}%`
        }
        leading={
          <IconSquare
            icon={failure ? 'alert-circle-outline' : icon}
            accent={failure ? palette.red : CATEGORY_ACCENTS[category]}
            variant="tinted"
          />
        }
        control={
          failure && (
            <IconButton
              icon="close"
              label={t('tools.hub.dismissJob', { title })}
              onPress={() => jobStore.dismissJob(job.id)}
            />
          )
        }
        onPress={() => navigation.push('Tool', { toolId: job.tool, jobId: job.id })}
      />
    </Card>
  );
}

/** Lists the jobs that are running or can be retried. Each opens on its tool's screen. */
export function UnfinishedJobs(): ReactNode {
  const { t } = useTranslation();
  const { records } = useRecords(jobCollection, useRecordKeys(jobCollection));
  const jobs = sortNewestFirst(records.filter(needsInputs));
  if (jobs.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('tools.hub.unfinished')} />
      {jobs.map((job) => (
        <JobRow key={job.id} job={job} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs, paddingRight: spacing.xs },
});
