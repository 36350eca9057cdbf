import { useState } from 'react';
import type { LayoutChangeEvent, LayoutRectangle } from 'react-native';

type LayoutSize = Pick<LayoutRectangle, 'width' | 'height'>;

/** Returns a view's last non-empty size, null until it has one, and its `onLayout` handler. */
export function useLayoutSize(): [LayoutSize | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<LayoutSize | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A screen that another one covers can report an empty layout.
    if (width > 0 && height > 0) setSize({ width, height });
  }

  return [size, handleLayout];
}
