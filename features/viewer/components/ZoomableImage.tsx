import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { IconButton } from '@/components/IconButton';
import type { LibraryFile } from '@/features/library/libraryFile';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useServices } from '@/hooks/useRuntime';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { fitAspectRatio } from '@/utils/fitAspectRatio';
import { FITTED_TRANSFORM, limitOffset, zoomAround, type ZoomTransform } from '../zoomTransform';
import { FloatingControls } from './FloatingControls';
import { UnreadableFile } from './UnreadableFile';

const DOUBLE_TAP_SCALE = 2.5;
const BUTTON_SCALE_FACTOR = 1.5;
// Android cannot draw a bitmap of more than 100 MB, at 4 bytes a pixel.
const MAX_FULL_SIZE_PIXEL_COUNT = 24_000_000;

export function ZoomableImage({ file }: { file: LibraryFile }): ReactNode {
  const { fileStore } = useServices();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const [viewport, handleLayout] = useLayoutSize();
  const [hasFailed, setHasFailed] = useState(false);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const { widthPx = viewport.width, heightPx = viewport.height } = file;
  const content = fitAspectRatio(widthPx / heightPx, viewport);

  const applyTransform = (transform: ZoomTransform, isAnimated: boolean): void => {
    'worklet';
    const limited = limitOffset(transform, content, viewport);
    scale.set(isAnimated ? withTiming(limited.scale) : limited.scale);
    offsetX.set(isAnimated ? withTiming(limited.x) : limited.x);
    offsetY.set(isAnimated ? withTiming(limited.y) : limited.y);
  };
  const getZoomedTransform = (nextScale: number, x: number, y: number): ZoomTransform => {
    'worklet';
    const focus = { x: x - viewport.width / 2, y: y - viewport.height / 2 };
    return zoomAround({ scale: scale.get(), x: offsetX.get(), y: offsetY.get() }, nextScale, focus);
  };
  const zoomByFactor = (factor: number): void =>
    applyTransform(getZoomedTransform(scale.get() * factor, viewport.width / 2, viewport.height / 2), true);

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    'worklet';
    applyTransform(getZoomedTransform(scale.get() * scaleChange, focalX, focalY), false);
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      applyTransform({ scale: scale.get(), x: offsetX.get() + changeX, y: offsetY.get() + changeY }, false);
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onEnd(({ x, y }) => {
      'worklet';
      applyTransform(scale.get() > 1 ? FITTED_TRANSFORM : getZoomedTransform(DOUBLE_TAP_SCALE, x, y), true);
    });
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
  }));

  if (hasFailed) return <UnreadableFile />;
  return (
    <>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
        <View
          collapsable={false}
          onLayout={handleLayout}
          style={[styles.viewport, { backgroundColor: colors.border }]}
        >
          <Animated.View
            testID="zoomedImage"
            style={[styles.image, content, { backgroundColor: colors.paper }, zoomStyle]}
          >
            <Image
              accessible
              accessibilityLabel={file.name}
              source={{ uri: fileStore.getUri(file.uri) }}
              cachePolicy="none"
              contentFit="contain"
              allowDownscaling={widthPx * heightPx > MAX_FULL_SIZE_PIXEL_COUNT}
              onError={() => setHasFailed(true)}
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <FloatingControls>
        <IconButton
          icon="magnify-minus-outline"
          color="text"
          label={t('viewer.zoomOut')}
          onPress={() => zoomByFactor(1 / BUTTON_SCALE_FACTOR)}
        />
        <IconButton
          icon="fit-to-screen-outline"
          color="text"
          label={t('viewer.fitToScreen')}
          onPress={() => applyTransform(FITTED_TRANSFORM, true)}
        />
        <IconButton
          icon="magnify-plus-outline"
          color="text"
          label={t('viewer.zoomIn')}
          onPress={() => zoomByFactor(BUTTON_SCALE_FACTOR)}
        />
      </FloatingControls>
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
  image: { position: 'absolute', pointerEvents: 'none' },
});
