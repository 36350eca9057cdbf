import { useEffect, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollView } from 'react-native';

/**
 * Scrolls the focused field to `margin` points above the lower edge of a scroll view that the
 * keyboard has shortened. iOS does not do so for a multiline field.
 */
export function useScrollToFocusedInput(
  scrollViewRef: RefObject<ScrollView | null>,
  margin: number,
): void {
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const viewport = scrollViewRef.current?.getNativeScrollRef();
      const input = TextInput.State.currentlyFocusedInput();
      if (!input || !viewport?.contains(input)) return;
      const overflow =
        input.getBoundingClientRect().bottom + margin - viewport.getBoundingClientRect().bottom;
      if (overflow > 0) scrollViewRef.current?.scrollTo({ y: viewport.scrollTop + overflow });
    });
    return () => subscription.remove();
  }, [scrollViewRef, margin]);
}
