import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import type { Size } from '@/utils/fitAspectRatio';

/** Returns a view's size, which is the window's until the first layout, and the view's `onLayout` handler. */
export function useLayoutSize(): [Size, (event: LayoutChangeEvent) => void] {
  const window = useWindowDimensions();
  const [size, setSize] = useState<Size>({ width: window.width, height: window.height });
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that is covered by another can report an empty layout.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }
  return [size, handleLayout];
}
