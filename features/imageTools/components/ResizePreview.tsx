import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '@/constants/theme';
import { useServices } from '@/hooks/useRuntime';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import type { FilePath } from '@/services/interfaces/FileStore';
import type { ImageSize } from '@/services/interfaces/ImageCodec';

const STAGE_WIDTH = 260;
const STAGE_HEIGHT = 140;

interface ResizePreviewProps {
  path: FilePath;
  imageSize: ImageSize;
  outputSize: ImageSize;
}

/** Draws the image at its new size over an outline of its present size, both to the same scale. */
export function ResizePreview({ path, imageSize, outputSize }: ResizePreviewProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fileStore } = useServices();
  const pointsPerPixel = Math.min(
    STAGE_WIDTH / Math.max(imageSize.widthPx, outputSize.widthPx),
    STAGE_HEIGHT / Math.max(imageSize.heightPx, outputSize.heightPx),
  );
  const toPoints = ({ widthPx, heightPx }: ImageSize): { width: number; height: number } => ({
    width: Math.max(1, widthPx * pointsPerPixel),
    height: Math.max(1, heightPx * pointsPerPixel),
  });
  return (
    <View style={[styles.stage, { backgroundColor: colors.fill }]}>
      <View style={[styles.outline, toPoints(imageSize), { borderColor: colors.outline }]} />
      <Image
        source={{ uri: fileStore.getUri(path) }}
        accessibilityLabel={t('imageTools.resize.preview')}
        contentFit="fill"
        cachePolicy="none"
        autoplay={false}
        style={[toPoints(outputSize), { backgroundColor: colors.paper }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    height: STAGE_HEIGHT + 2 * spacing.lg,
    borderRadius: radius.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outline: { position: 'absolute', borderWidth: 1, borderStyle: 'dashed' },
});
