import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListSheet } from '@/components/ListSheet';
import { spacing } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';
import type { InputFile } from '../inputs/InputFile';

interface InputListSheetProps {
  inputs: InputFile[];
  renderRow(input: InputFile, index: number): ReactNode;
  onClose(): void;
}

/** Every input of a list that is too long for the Tool screen. */
export function InputListSheet({ inputs, renderRow, onClose }: InputListSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListSheet title={t('library.fileCount', { count: inputs.length })} onClose={onClose}>
      <FlashList
        data={inputs}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item, index }) => <View style={styles.row}>{renderRow(item, index)}</View>}
      />
    </ListSheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.sm },
});
