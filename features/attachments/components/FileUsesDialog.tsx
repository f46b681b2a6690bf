import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Dialog } from '@/components/Dialog';
import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useToday } from '@/hooks/useNow';
import { useTranslation } from '@/hooks/useTranslation';
import { describeFileUses } from '../describeFileUses';
import type { FileUses } from '../findFileUses';

const MAX_ROW_COUNT = 3;

interface FileUsesDialogProps {
  /** The number of files to be deleted, attached or not. */
  fileCount: number;
  uses: FileUses;
  onDelete(): void;
  onClose(): void;
}

/** Names the tasks and blocks that a deletion affects, and asks for confirmation. */
export function FileUsesDialog({ fileCount, uses, onDelete, onClose }: FileUsesDialogProps): ReactNode {
  const translation = useTranslation();
  const { t } = translation;
  const rows = describeFileUses(translation, uses, useToday());
  return (
    <Dialog
      title={t('attachments.uses.title', { count: fileCount })}
      message={t('attachments.uses.message', { count: fileCount })}
      actions={[{ variant: 'danger', label: t('attachments.uses.delete'), onPress: onDelete }]}
      onClose={onClose}
    >
      <View>
        {rows.slice(0, MAX_ROW_COUNT).map(({ title, subtitle, icon, accent }) => (
          <ListRow
            key={`${title}/${subtitle}`}
            title={title}
            subtitle={subtitle}
            leading={<IconSquare icon={icon} accent={accent} size={36} />}
          />
        ))}
        {rows.length > MAX_ROW_COUNT && (
          <Text size="caption" color="textSecondary">
            {t('attachments.uses.more', { count: rows.length - MAX_ROW_COUNT })}
          </Text>
        )}
      </View>
    </Dialog>
  );
}
