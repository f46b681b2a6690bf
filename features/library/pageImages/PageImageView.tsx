import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { radius } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { fitAspectRatio, type Size } from '@/utils/fitAspectRatio';
import type { PageRequest, PdfSource } from './PageImageSource';
import { usePageImage } from './usePageImage';

export const A4_ASPECT_RATIO = Math.SQRT1_2;

interface PageImageViewProps extends PageRequest {
  source: PdfSource;
  /** The page is fitted into a box of this size. */
  size: Size;
  rotationDegrees?: number;
  isSelected?: boolean;
}

export function PageImageView(props: PageImageViewProps): ReactNode {
  const { source, pageIndex, maxDimensionPx, size, rotationDegrees = 0, isSelected } = props;
  const { colors } = useTheme();
  const { image, hasFailed } = usePageImage({
    path: source.path,
    password: source.password,
    pageIndex,
    maxDimensionPx,
  });
  const aspectRatio = image ? image.widthPx / image.heightPx : A4_ASPECT_RATIO;
  // The size before the rotation, which exchanges width and height at 90 and 270 degrees.
  const pageSize = fitAspectRatio(
    aspectRatio,
    rotationDegrees % 180 === 0 ? size : { width: size.height, height: size.width },
  );
  const border = isSelected
    ? { borderWidth: 3, borderColor: colors.primary }
    : { borderWidth: 1, borderColor: colors.border };
  return (
    <View style={[styles.center, size]}>
      <View
        style={[
          styles.center,
          styles.page,
          pageSize,
          border,
          { backgroundColor: colors.fill, transform: [{ rotate: `${rotationDegrees}deg` }] },
        ]}
      >
        {image && (
          <Image
            testID="pageImage"
            source={{ uri: image.uri }}
            recyclingKey={image.uri}
            // A cached copy would outlive the decrypted file.
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
        )}
        {hasFailed && <Icon name="image-broken-variant" color="textSecondary" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
  page: { borderRadius: radius.sm, overflow: 'hidden', pointerEvents: 'none' },
});
