import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { palette, spacing } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';

interface ChecklistProgressProps {
  readyCount: number;
  documentCount: number;
}

export function ChecklistProgress({ readyCount, documentCount }: ChecklistProgressProps): ReactNode {
  const { t } = useTranslation();
  const isComplete = readyCount === documentCount;
  const summary = t('applications.progress', { readyCount, count: documentCount });
  return (
    <Card style={styles.card}>
      <Text size="heading">{summary}</Text>
      <ProgressBar
        label={summary}
        progress={readyCount / documentCount}
        accent={isComplete ? palette.green : undefined}
      />
      <Text size="caption" color="textSecondary">
        {t(isComplete ? 'applications.complete' : 'applications.nextStep')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
