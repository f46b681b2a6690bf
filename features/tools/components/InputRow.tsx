import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconSquare } from '@/components/IconSquare';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { palette, spacing } from '@/constants/theme';
import { FileThumbnail } from '@/features/library/components/FileThumbnail';
import { describeFile } from '@/features/library/describeFile';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { isInputLocked } from '../inputs/InputFile';
import { getFailure, type JobItem } from '../jobs/processingJob';
import { translateJobFailure } from '../translateJobFailure';
import { InputButtons, type InputButtonsProps } from './InputButtons';

const THUMBNAIL_WIDTH = 40;

interface InputRowProps extends InputButtonsProps {
  /** The input's part of a batch. */
  item?: JobItem;
  isEditable: boolean;
}

export function InputRow({
  input,
  item,
  isEditable,
  index,
  isLast,
  onMove,
  onRequestPassword,
  onRemove,
}: InputRowProps): ReactNode {
  const { colors } = useTheme();
  const translation = useTranslation();
  const { t } = translation;
  const failure = input.failure ?? (item && getFailure(item));

  function describeInput(): string {
    if (failure) return translateJobFailure(translation, failure);
    if (item) return t(`tools.job.states.${item.state}`);
    return isInputLocked(input) ? t('tools.inputs.locked') : describeFile(translation, input);
  }

  return (
    <Card style={[styles.card, failure && { borderColor: colors.danger }]}>
      {input.failure ? (
        <IconSquare icon="file-alert-outline" accent={palette.red} variant="tinted" size={THUMBNAIL_WIDTH} />
      ) : (
        <FileThumbnail
          path={input.path}
          kind={input.kind}
          isEncrypted={input.requiresPassword}
          width={THUMBNAIL_WIDTH}
        />
      )}
      <View style={[styles.fill, styles.texts]}>
        <Text weight="semibold" numberOfLines={1} ellipsizeMode="middle">
          {input.name}
        </Text>
        <Row gap="xs">
          {item?.state === 'done' && <Icon name="check-circle" size={16} color="success" />}
          <Text size="caption" color={failure ? 'danger' : 'textSecondary'} style={styles.fill}>
            {describeInput()}
          </Text>
        </Row>
      </View>
      {item?.state === 'running' && <ActivityIndicator color={colors.primary} style={styles.spinner} />}
      {isEditable && (
        <InputButtons
          input={input}
          index={index}
          isLast={isLast}
          onMove={onMove}
          onRequestPassword={onRequestPassword}
          onRemove={onRemove}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', minHeight: 72, padding: 10, paddingRight: 0, gap: 0 },
  fill: { flex: 1 },
  texts: { marginLeft: spacing.md },
  spinner: { paddingHorizontal: spacing.md },
});
