import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { IconSquare } from '@/components/IconSquare';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { IconName } from '@/constants/icons';
import { spacing, type ColorName } from '@/constants/theme';
import { FileThumbnail } from '@/features/library/components/FileThumbnail';
import { describeFile } from '@/features/library/describeFile';
import { useTranslation, type Translation } from '@/hooks/useTranslation';
import { describeRequirement } from '../describeRequirement';
import { getFormatAccent, getRequirementIcon } from '../documentPresets';
import type { ChecklistItem } from '../useChecklist';

const PICTURE_WIDTH = 44;

function getStatus(
  translation: Translation,
  { document, file }: ChecklistItem,
): { text: string; icon: IconName; color: ColorName } {
  const { t } = translation;
  if (file) {
    const { sizeBytes, pageCount } = file;
    const text = `${t('applications.item.ready')} · ${describeFile(translation, { sizeBytes, pageCount })}`;
    return { text, icon: 'check-circle', color: 'success' };
  }
  return document.fileId === null
    ? { text: t('applications.item.needed'), icon: 'plus-circle-outline', color: 'primary' }
    : { text: t('applications.item.fileGone'), icon: 'alert', color: 'warning' };
}

interface DocumentCardProps {
  item: ChecklistItem;
  onPress(): void;
  onOpenMenu(): void;
}

export function DocumentCard({ item, onPress, onOpenMenu }: DocumentCardProps): ReactNode {
  const translation = useTranslation();
  const { file } = item;
  const { name, requirement } = item.document;
  const requirementText = describeRequirement(translation, requirement);
  const status = getStatus(translation, item);
  return (
    <Card style={styles.card}>
      <Touchable
        label={`${name}, ${requirementText}, ${status.text}`}
        onPress={() => onPress()}
        style={styles.main}
      >
        {file ? (
          <FileThumbnail path={file.uri} kind={file.kind} width={PICTURE_WIDTH} />
        ) : (
          <IconSquare
            icon={getRequirementIcon(requirement)}
            accent={getFormatAccent(requirement)}
            size={PICTURE_WIDTH}
          />
        )}
        <View style={styles.texts}>
          <Text weight="semibold" numberOfLines={2}>
            {name}
          </Text>
          <Text size="caption" color="textSecondary">
            {requirementText}
          </Text>
          <Row gap="xs">
            <Icon name={status.icon} size={16} color={status.color} />
            <Text size="caption" weight="semibold" color={status.color} style={styles.status}>
              {status.text}
            </Text>
          </Row>
        </View>
      </Touchable>
      <IconButton
        icon="dots-vertical"
        label={translation.t('applications.item.menu', { name })}
        onPress={onOpenMenu}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
  status: { flex: 1 },
});
