import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListSheet } from '@/components/ListSheet';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/constants/theme';
import { PageNumberDialog } from '@/features/viewer/components/PageNumberDialog';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { InputRow } from './InputRow';
import type { InputFile } from '../inputs/InputFile';
import type { InputFiles } from '../inputs/useInputFiles';

interface InputListSheetProps {
  files: InputFiles;
  onClose(): void;
}

/** Every input of a list that is too long for the Tool screen. A row is moved by typing its new position. */
export function InputListSheet({ files, onClose }: InputListSheetProps): ReactNode {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { inputs } = files;
  const [movedIndex, setMovedIndex] = useState<number>();

  const renderRow: ListRenderItem<InputFile> = ({ item: input, index }) => (
    <Row gap="sm" style={styles.row}>
      <Touchable
        label={t('tools.inputs.changePosition', { name: input.name, position: index + 1 })}
        onPress={() => setMovedIndex(index)}
        style={[styles.position, { backgroundColor: colors.primaryTint }]}
      >
        <Text weight="bold" color="primary">
          {index + 1}
        </Text>
      </Touchable>
      <View style={styles.fill}>
        <InputRow
          input={input}
          index={index}
          isLast={index === inputs.length - 1}
          isEditable
          onRemove={files.removeInput}
        />
      </View>
    </Row>
  );

  return (
    <>
      <ListSheet title={t('library.fileCount', { count: inputs.length })} onClose={onClose}>
        <Text size="caption" color="textSecondary">
          {t('tools.inputs.positionHint')}
        </Text>
        <FlashList
          data={inputs}
          keyExtractor={({ id }) => id}
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={renderRow}
        />
      </ListSheet>
      {movedIndex !== undefined && (
        <PageNumberDialog
          title={t('viewer.organizer.move.toPosition')}
          submitLabel={t('viewer.organizer.move.action')}
          pageCount={inputs.length}
          onSubmit={(pageNumber) => files.moveInput(movedIndex, pageNumber - 1)}
          onClose={() => setMovedIndex(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { paddingBottom: spacing.sm },
  position: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: radius.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
