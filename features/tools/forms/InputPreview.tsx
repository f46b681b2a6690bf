import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { Text } from '@/components/Text';
import { radius, spacing } from '@/constants/theme';
import { usePageImage } from '@/features/library/pageImages/usePageImage';
import { useServices } from '@/hooks/useRuntime';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import type { ImageSize } from '@/services/interfaces/ImageCodec';
import type { Size } from '@/services/pdf/stamps/stampPlacement';
import type { InputFile } from '../inputs/InputFile';

const FRAME_HEIGHT = 236;
const MAX_EDGE = FRAME_HEIGHT - 2 * spacing.md;
const MAX_IMAGE_DIMENSION_PX = 720;
// Stamps scale with the page, so any page is previewed at the width of A4.
const SHORTER_EDGE_POINTS = 595;

interface InputPreviewProps {
  input: InputFile;
  angleDegrees?: number;
  /** Returns SVG elements in the coordinates of `page`. */
  renderStamp?(page: Size): ReactNode;
}

type PictureProps = Omit<InputPreviewProps, 'input'> & { image: ImageSize & { uri: string } };

function Picture({ image, angleDegrees = 0, renderStamp }: PictureProps): ReactNode {
  const { colors } = useTheme();
  const scaleSize = (scale: number): Size => ({
    width: image.widthPx * scale,
    height: image.heightPx * scale,
  });
  const size = scaleSize(MAX_EDGE / Math.max(image.widthPx, image.heightPx));
  const page = scaleSize(SHORTER_EDGE_POINTS / Math.min(image.widthPx, image.heightPx));
  return (
    <View
      style={[
        size,
        { boxShadow: `0 1px 4px ${colors.shadow}`, transform: [{ rotate: `${angleDegrees}deg` }] },
      ]}
    >
      <Image source={{ uri: image.uri }} cachePolicy="none" style={size} />
      {renderStamp && (
        <Svg {...size} viewBox={`0 0 ${page.width} ${page.height}`} style={StyleSheet.absoluteFill}>
          {renderStamp(page)}
        </Svg>
      )}
    </View>
  );
}

function FirstPagePicture({ input: { path, password }, ...props }: InputPreviewProps): ReactNode {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { image, hasFailed } = usePageImage({
    path,
    password,
    pageIndex: 0,
    maxDimensionPx: MAX_IMAGE_DIMENSION_PX,
  });
  if (hasFailed) return <Text color="textSecondary">{t('tools.preview.unavailable')}</Text>;
  return image ? <Picture {...props} image={image} /> : <ActivityIndicator color={colors.primary} />;
}

/** Shows an image, or the first page of a PDF, as the tool will leave it. */
export function InputPreview({ input, ...props }: InputPreviewProps): ReactNode {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { fileStore } = useServices();
  return (
    <View
      accessible
      role="img"
      aria-label={t('tools.preview.label')}
      style={[styles.frame, { backgroundColor: colors.fill, borderColor: colors.border }]}
    >
      {input.imageSize ? (
        <Picture {...props} image={{ ...input.imageSize, uri: fileStore.getUri(input.path) }} />
      ) : (
        <FirstPagePicture {...props} input={input} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: FRAME_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    borderWidth: 1,
  },
});
