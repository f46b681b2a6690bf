import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import type { CropBox } from '@/services/interfaces/ImageCodec';
import type { Offset } from '../cropGeometry';
import type { Frame } from './CropFrame';

interface CropDragAreaProps {
  testID: string;
  frame: Frame;
  cropBox: CropBox;
  pointsPerPixel: number;
  /** `offset` is the whole distance since the drag began at `startBox`, so rounding does not accumulate. */
  onDrag(startBox: CropBox, offset: Offset): void;
}

/** An invisible area that reports drags in pixels of the image. */
export function CropDragArea({
  testID,
  frame,
  cropBox,
  pointsPerPixel,
  onDrag,
}: CropDragAreaProps): ReactNode {
  const startBox = useSharedValue(cropBox);
  const pan = Gesture.Pan()
    .withTestId(testID)
    .runOnJS(true)
    // Activates before the enclosing scroll view can take the touch.
    .minDistance(0)
    .maxPointers(1)
    .onBegin(() => startBox.set(cropBox))
    .onUpdate(({ translationX, translationY }) =>
      onDrag(startBox.get(), { x: translationX / pointsPerPixel, y: translationY / pointsPerPixel }),
    );
  return (
    <GestureDetector gesture={pan}>
      <View testID={testID} collapsable={false} style={[styles.area, frame]} />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute' },
});
