import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

// iOS reports a lower one for the ring scanner's hidden field.
const MIN_KEYBOARD_HEIGHT = 100;

export function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) =>
        setIsVisible(endCoordinates.height >= MIN_KEYBOARD_HEIGHT),
      ),
      Keyboard.addListener('keyboardDidHide', () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isVisible;
}
