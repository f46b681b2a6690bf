import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ProgressBar } from '@/components/ProgressBar';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation, type Translation } from '@/hooks/useTranslation';
import type { JobFailure } from '@/services/jobs/JobError';
import { getFailure, type ProcessingJob } from '../jobs/processingJob';
import { useJobPercent, type JobRun } from '../jobs/useJobRun';
import { translateJobFailure } from '../translateJobFailure';

function ProgressCard({ job, onCancel }: { job: ProcessingJob; onCancel(): void }): ReactNode {
  const { t } = useTranslation();
  const percent = useJobPercent(job.id);
  const itemCount = job.items.length;
  const itemNumber = Math.max(1, job.items.filter((item) => item.state !== 'queued').length);
  const label =
    itemCount > 1 ? t('tools.job.workingOnItem', { itemNumber, itemCount }) : t('tools.job.working');
  return (
    <Card style={styles.progressCard}>
      <Row>
        <Text weight="semibold" style={styles.fill}>
          {label}
        </Text>
        <Text weight="bold" color="primary">{`${percent}%`}</Text>
      </Row>
      <ProgressBar label={label} progress={percent / 100} />
      <Row>
        <Text size="caption" color="textSecondary" style={styles.fill}>
          {t('tools.job.keepOpen')}
        </Text>
        <Button variant="dangerLink" label={t('common.cancel')} onPress={onCancel} />
      </Row>
    </Card>
  );
}

function describeFailure(translation: Translation, job: ProcessingJob, failure: JobFailure): string {
  const { t } = translation;
  const failedItems = job.items.filter((item) => item.state === 'failed');
  const isWholeJob = failure.code === 'interrupted' || failure.code === 'notEnoughSpace';
  if (job.items.length > 1 && !isWholeJob) {
    return t('tools.job.failedCount', { failedCount: failedItems.length, itemCount: job.items.length });
  }
  const reason = translateJobFailure(translation, failure);
  const name = job.inputUris.length > 1 ? failure.details.inputName : undefined;
  return name ? t('tools.errors.withFileName', { name, reason }) : reason;
}

interface JobFooterProps {
  run: JobRun;
  label: string;
  isDisabled?: boolean;
  onRun(): void;
  /** By default, Retry repeats the job's tool and options. */
  onRetry?(): void;
}

/** The main button of a screen that runs jobs. The progress or the reason of a failure replaces it. */
export function JobFooter({ run, label, isDisabled, onRun, onRetry }: JobFooterProps): ReactNode {
  const { colors } = useTheme();
  const translation = useTranslation();
  const { t } = translation;
  const { job } = run;
  const failure = job && getFailure(job);

  if (job && run.isRunning) return <ProgressCard job={job} onCancel={run.cancelJob} />;
  if (!job || !failure) return <Button label={label} isDisabled={isDisabled} onPress={onRun} />;
  return (
    <View style={styles.failure}>
      <Card
        role="alert"
        aria-live="assertive"
        style={[styles.failureCard, { backgroundColor: colors.dangerTint, borderColor: colors.dangerTint }]}
      >
        <Row gap="sm">
          <Icon name="alert-circle" color="danger" />
          <View style={styles.fill}>
            <Text weight="semibold">{describeFailure(translation, job, failure)}</Text>
            {failure.code === 'notEnoughSpace' && <Text size="caption">{t('tools.errors.freeUpSpace')}</Text>}
          </View>
          <IconButton icon="close" label={t('tools.job.dismiss')} onPress={run.dismissJob} />
        </Row>
      </Card>
      <Button
        icon="refresh"
        label={t('common.retry')}
        isDisabled={isDisabled}
        onPress={onRetry ?? (() => run.startJob(job.tool, job.options))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  progressCard: { gap: spacing.sm, paddingBottom: spacing.xs },
  failure: { gap: spacing.sm },
  failureCard: { paddingVertical: spacing.sm, paddingRight: spacing.xs },
});
