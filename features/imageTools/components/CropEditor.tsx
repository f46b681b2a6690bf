import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/constants/theme';
import { useServices } from '@/hooks/useRuntime';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import type { FilePath } from '@/services/interfaces/FileStore';
import type { CropBox, ImageSize } from '@/services/interfaces/ImageCodec';
import { CORNERS, dragCorner, moveCropBox } from '../cropGeometry';
import { CropButtons } from './CropButtons';
import { CropDragArea } from './CropDragArea';
import { CropFrame, CropSizeLabel, getCornerFrame } from './CropFrame';

/** Room around the picture for the handles, because Android ignores a touch outside the parent view. */
const STAGE_INSET = MIN_TOUCH_SIZE / 2;
const MIN_FRAME_SIZE = 24;
const DEFAULT_HEIGHT_RATIO = 0.34;

export interface CropEditorProps {
  path: FilePath;
  /** As displayed, after the EXIF orientation. */
  imageSize: ImageSize;
  /** In pixels of the image, and inside it. */
  cropBox: CropBox;
  onChange(cropBox: CropBox): void;
  /** Width / height that every change keeps. Undefined leaves the shape free. */
  aspectRatio?: number;
  /** Replaces the size of the box in the label. */
  sizeLabel?: string;
  /** The picture's greatest share of the window's height. */
  maxHeightRatio?: number;
}

/** Shows the image with a box that can be dragged, resized by its corners, or adjusted with buttons. */
export function CropEditor({
  path,
  imageSize,
  cropBox,
  onChange,
  aspectRatio,
  sizeLabel = `${cropBox.width} × ${cropBox.height} px`,
  maxHeightRatio = DEFAULT_HEIGHT_RATIO,
}: CropEditorProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fileStore } = useServices();
  const windowSize = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState<number>();

  const editorWidth = measuredWidth ?? windowSize.width - 2 * spacing.lg;
  const pointsPerPixel = Math.min(
    Math.max(editorWidth - 2 * STAGE_INSET, MIN_FRAME_SIZE) / imageSize.widthPx,
    (windowSize.height * maxHeightRatio) / imageSize.heightPx,
  );
  const pictureSize = {
    width: imageSize.widthPx * pointsPerPixel,
    height: imageSize.heightPx * pointsPerPixel,
  };
  const frame = {
    left: cropBox.x * pointsPerPixel,
    top: cropBox.y * pointsPerPixel,
    width: cropBox.width * pointsPerPixel,
    height: cropBox.height * pointsPerPixel,
  };
  const stageFrame = { ...frame, left: frame.left + STAGE_INSET, top: frame.top + STAGE_INSET };
  const constraints = { imageSize, aspectRatio, minSizePx: Math.ceil(MIN_FRAME_SIZE / pointsPerPixel) };
  const dragProps = { cropBox, pointsPerPixel };

  return (
    <View
      onLayout={({ nativeEvent }) => setMeasuredWidth(nativeEvent.layout.width)}
      style={[styles.editor, { backgroundColor: colors.fill }]}
    >
      <View style={styles.stage}>
        <View style={[styles.picture, pictureSize, { backgroundColor: colors.paper }]}>
          <Image
            source={{ uri: fileStore.getUri(path) }}
            accessibilityLabel={t('imageTools.crop.picture')}
            contentFit="fill"
            cachePolicy="none"
            autoplay={false}
            style={pictureSize}
          />
          <CropFrame frame={frame} />
        </View>
        <CropDragArea
          {...dragProps}
          testID="cropBox"
          frame={stageFrame}
          onDrag={(startBox, offset) => onChange(moveCropBox(startBox, offset, imageSize))}
        />
        {CORNERS.map((corner) => (
          <CropDragArea
            {...dragProps}
            key={corner}
            testID={`cropHandle.${corner}`}
            frame={getCornerFrame(stageFrame, corner, MIN_TOUCH_SIZE)}
            onDrag={(startBox, offset) => onChange(dragCorner(startBox, corner, offset, constraints))}
          />
        ))}
      </View>
      <View style={styles.controls}>
        <CropSizeLabel text={sizeLabel} />
        <CropButtons cropBox={cropBox} constraints={constraints} onChange={onChange} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { borderRadius: radius.card, paddingBottom: spacing.md },
  stage: { alignSelf: 'center' },
  picture: { margin: STAGE_INSET },
  controls: { gap: spacing.sm, marginTop: -spacing.sm, pointerEvents: 'box-none' },
});
