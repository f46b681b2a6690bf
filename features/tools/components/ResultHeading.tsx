import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { TONES } from '@/components/tones';
import { radius, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import type { ResultSummary } from '../jobs/summarizeResult';

interface ResultHeadingProps {
  summary: ResultSummary;
  outputCount: number;
}

export function ResultHeading({ summary, outputCount }: ResultHeadingProps): ReactNode {
  const { colors } = useTheme();
  const { t, formatFileSize } = useTranslation();
  const { doneCount, inputCount, sizes, savedPercent } = summary;
  const isComplete = doneCount === inputCount;
  const { foreground, background } = TONES[isComplete ? 'success' : 'warning'];

  function getTitle(): string {
    if (!isComplete) return t('tools.result.partial', { doneCount, inputCount });
    if (savedPercent) return t('tools.result.smaller', { percent: savedPercent });
    return t('tools.result.ready', { count: outputCount });
  }

  return (
    <View style={styles.heading}>
      <View style={[styles.circle, { backgroundColor: colors[background] }]}>
        <Icon name={isComplete ? 'check' : 'alert-outline'} size={32} color={foreground} />
      </View>
      <Text role="heading" size="display" align="center">
        {getTitle()}
      </Text>
      {sizes && (
        <Text color="textSecondary">
          {`${formatFileSize(sizes.inputSizeBytes)} → ${formatFileSize(sizes.outputSizeBytes)}`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center' },
  circle: {
    width: 60,
    height: 60,
    marginBottom: spacing.sm,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
