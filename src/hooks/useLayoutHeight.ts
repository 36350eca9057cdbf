import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's height and its `onLayout` handler. A hidden view keeps its last height. */
export function useLayoutHeight(
  initialHeight: number,
): [height: number, onLayout: (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(initialHeight);
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    if (layout.width > 0) setHeight(layout.height);
  };
  return [height, onLayout];
}
