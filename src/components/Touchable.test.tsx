import { fireEvent, render, screen } from '@testing-library/react-native';
import { Touchable } from './Touchable';

it.each([
  [{ pageX: 105, delayMs: 200 }, 0, 10_000],
  [{ pageX: 105, delayMs: 400 }, 1, 20_000],
  [{ pageX: 200, delayMs: 200 }, 1, 30_000],
])(
  'after a consuming tap at pageX=100, a tap with %o presses %i times',
  ({ pageX, delayMs }, expectedCount, timestamp) => {
    const onPress = jest.fn();
    render(<Touchable testID="target" consumesDoubleTap />);
    fireEvent.press(screen.getByTestId('target'), {
      nativeEvent: { pageX: 100, pageY: 0, timestamp },
    });
    render(<Touchable testID="target" onPress={onPress} />);
    fireEvent.press(screen.getByTestId('target'), {
      nativeEvent: { pageX, pageY: 0, timestamp: timestamp + delayMs },
    });
    expect(onPress).toHaveBeenCalledTimes(expectedCount);
  },
);
