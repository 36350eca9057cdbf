import { useWindowDimensions } from 'react-native';

const MIN_FULL_LAYOUT_HEIGHT = 700;

/** True when the window, in units of its text size, is too short for all of Scan's content. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_FULL_LAYOUT_HEIGHT;
}
