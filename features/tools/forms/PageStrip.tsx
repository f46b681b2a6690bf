import { FlashList } from '@shopify/flash-list';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radius, spacing } from '@/constants/theme';
import { usePageImage } from '@/features/library/pageImages/usePageImage';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import type { InputFile } from '../inputs/InputFile';

const PAGE_SIZE = { width: 84, height: 116 };
const MAX_IMAGE_DIMENSION_PX = 320;

interface PageStripProps {
  input: InputFile;
  selectedPageNumbers: number[];
  /** Marks the selected pages as the ones to delete. */
  isRemoval: boolean;
  onPress(pageNumber: number): void;
}

interface PageTileProps extends Omit<PageStripProps, 'selectedPageNumbers'> {
  pageNumber: number;
  isSelected: boolean;
}

function PageTile({
  input: { path, password },
  pageNumber,
  isSelected,
  isRemoval,
  onPress,
}: PageTileProps): ReactNode {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { image } = usePageImage({
    path,
    password,
    pageIndex: pageNumber - 1,
    maxDimensionPx: MAX_IMAGE_DIMENSION_PX,
  });
  const selectionColor = isRemoval ? 'danger' : 'primary';
  return (
    <Touchable
      role="checkbox"
      label={t('tools.ranges.page', { pageNumber })}
      aria-checked={isSelected}
      onPress={() => onPress(pageNumber)}
      style={styles.tile}
    >
      <View style={[styles.page, { backgroundColor: colors.fill }]}>
        <Image
          source={image && { uri: image.uri }}
          recyclingKey={String(pageNumber)}
          cachePolicy="none"
          contentFit="contain"
          style={PAGE_SIZE}
        />
        <View
          style={[
            styles.outline,
            isSelected
              ? { borderWidth: 3, borderColor: colors[selectionColor] }
              : { borderColor: colors.border },
          ]}
        />
        {isSelected && (
          <View style={[styles.mark, { backgroundColor: colors[selectionColor] }]}>
            <Icon name={isRemoval ? 'trash-can-outline' : 'check'} size={16} color="card" />
          </View>
        )}
      </View>
      <Text size="caption" weight="semibold" color={isSelected ? selectionColor : 'textSecondary'}>
        {pageNumber}
      </Text>
    </Touchable>
  );
}

/** Every page of `input` in one scrolling row. Only the visible ones are rendered. */
export function PageStrip({ selectedPageNumbers, ...tileProps }: PageStripProps): ReactNode {
  const selection = new Set(selectedPageNumbers);
  const pageNumbers = Array.from({ length: tileProps.input.pageCount ?? 0 }, (_, index) => index + 1);
  return (
    <View style={styles.strip}>
      <FlashList
        horizontal
        data={pageNumbers}
        keyExtractor={String}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
        renderItem={({ item: pageNumber }) => (
          <PageTile {...tileProps} pageNumber={pageNumber} isSelected={selection.has(pageNumber)} />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.md },
  tile: { alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.xs },
  page: { borderRadius: radius.sm, overflow: 'hidden' },
  outline: { position: 'absolute', inset: 0, borderRadius: radius.sm, borderWidth: 1 },
  mark: { position: 'absolute', right: 0, bottom: 0, padding: spacing.xs, borderTopLeftRadius: radius.sm },
});
