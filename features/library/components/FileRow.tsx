import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { describeFile } from '../describeFile';
import type { LibraryFile } from '../libraryFile';
import { useIsFileMissing } from '../useLibraryFiles';
import { FileThumbnail } from './FileThumbnail';

const FILE_ROW_HEIGHT = 72;

export interface FileRowProps {
  file: LibraryFile;
  onPress(): void;
  onLongPress?(): void;
  /** When it is defined, the row is a checkbox. */
  isSelected?: boolean;
  /** Follows the page count and the size, such as a date. */
  note?: string;
  /** A separate touch target at the end of the row. */
  control?: ReactNode;
}

export function FileRow({ file, onPress, onLongPress, isSelected, note, control }: FileRowProps): ReactNode {
  const { colors } = useTheme();
  const translation = useTranslation();
  const { t } = translation;
  const isMissing = useIsFileMissing(file);
  const details = isMissing
    ? t('library.missing')
    : [describeFile(translation, file), note].filter(Boolean).join(' · ');
  const isCheckbox = isSelected !== undefined;
  return (
    <Card
      style={[
        styles.card,
        isSelected && { borderColor: colors.primary, backgroundColor: colors.primaryTint },
      ]}
    >
      <Touchable
        role={isCheckbox ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        label={[file.name, file.isEncrypted && t('library.protected'), details].filter(Boolean).join(', ')}
        onPress={() => onPress()}
        onLongPress={onLongPress}
        style={[styles.main, !control && styles.mainWithoutControl]}
      >
        <FileThumbnail
          path={file.uri}
          kind={file.kind}
          isEncrypted={file.isEncrypted}
          isMissing={isMissing}
        />
        <View style={styles.texts}>
          <Text weight="semibold" numberOfLines={1} ellipsizeMode="middle">
            {file.name}
          </Text>
          <Text size="caption" color={isMissing ? 'warning' : 'textSecondary'} numberOfLines={2}>
            {details}
          </Text>
        </View>
        {isCheckbox && (
          <Icon
            name={isSelected ? 'check-circle' : 'circle-outline'}
            size={24}
            color={isSelected ? 'primary' : 'outline'}
          />
        )}
      </Touchable>
      {control}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0, paddingRight: 2 },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: FILE_ROW_HEIGHT - 2,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
  },
  mainWithoutControl: { paddingRight: spacing.md },
  texts: { flex: 1 },
});
