import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ScrollContent } from '@/components/ScrollContent';
import { CropEditor } from '@/features/imageTools/components/CropEditor';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import type { CropBox } from '@/services/interfaces/ImageCodec';
import type { CapturedPage } from '../CameraSession';

/** The crop editor's handles, label and buttons, and the padding of the content. */
const CONTROLS_HEIGHT = 156;
/** Below this share of the window, the picture keeps its size and the controls scroll. */
const MIN_HEIGHT_RATIO = 0.28;

interface PageEditorProps {
  page: CapturedPage;
  onCrop(cropBox: CropBox): void;
}

/** A crop editor as large as the screen allows, because a page is cropped to its very edges. */
export function PageEditor({ page, onCrop }: PageEditorProps): ReactNode {
  const windowHeight = useWindowDimensions().height;
  const [size, onLayout] = useLayoutSize();
  const pictureHeight = size.height - CONTROLS_HEIGHT;
  return (
    <View onLayout={onLayout} style={styles.container}>
      <ScrollContent>
        <CropEditor
          key={page.id}
          path={page.path}
          imageSize={page.imageSize}
          cropBox={page.cropBox}
          maxHeightRatio={Math.max(MIN_HEIGHT_RATIO, pictureHeight / windowHeight)}
          onChange={onCrop}
        />
      </ScrollContent>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
