import BottomSheet, { BottomSheetScrollView, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { Overlay } from './Overlay';
import { Scrim } from './Scrim';
import { Text } from './Text';

export interface SheetProps {
  title?: string;
  onClose(): void;
  /** False for content with a vertical gesture of its own, such as a time wheel. */
  isContentDraggable?: boolean;
  children: ReactNode;
}

/** A bottom sheet as high as its content. It is open while it is rendered. Text inputs belong in a `Dialog`. */
export function Sheet({ title, onClose, isContentDraggable = true, children }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  return (
    <Overlay onClose={onClose}>
      <Scrim onPress={onClose} />
      <BottomSheet
        // The default makes the whole sheet one accessibility element, which hides its controls.
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        enablePanDownToClose
        enableContentPanningGesture={isContentDraggable}
        maxDynamicContentSize={height - insets.top - spacing.xl}
        onClose={onClose}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
      >
        <BottomSheetScrollView
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          {title ? (
            <Text role="heading" size="heading" numberOfLines={2}>
              {title}
            </Text>
          ) : null}
          {children}
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
}

// The library's own background and handle announce fixed English labels.
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[style, styles.background, { backgroundColor: colors.card, borderColor: colors.border }]} />
  );
}

function SheetHandle(): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.handle}>
      <View style={[styles.indicator, { backgroundColor: colors.outline }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, gap: spacing.md },
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    pointerEvents: 'none',
  },
  handle: { paddingVertical: spacing.md, alignItems: 'center' },
  indicator: { width: 38, height: 4, borderRadius: radius.full, opacity: 0.45 },
});
