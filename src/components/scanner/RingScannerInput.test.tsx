import { fireEvent, render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { RingScannerInput } from './RingScannerInput';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('reads 50 codes of 40 characters exactly while re-rendering, when the field ignores clear()', () => {
  const expectedCodes = Array.from({ length: 50 }, (_, index) => `GN${index}`.padEnd(40, 'X'));
  const codes = [];
  const createInput = () => (
    <RingScannerInput accessibilityLabel="Ring" onCode={(code) => codes.push(code)} />
  );
  render(createInput());
  const field = screen.getByLabelText('Ring');
  let text = '';
  for (const code of expectedCodes) {
    for (const [index, character] of [...code].entries()) {
      fireEvent.changeText(field, (text += character));
      if (index === 20) screen.rerender(createInput());
      jest.advanceTimersByTime(5);
    }
    fireEvent(field, 'submitEditing', { nativeEvent: { text } });
    jest.advanceTimersByTime(20);
  }
  expect(codes).toEqual(expectedCodes);
});

it('reads a code that ends with Tab once', () => {
  const onCode = jest.fn();
  render(<RingScannerInput accessibilityLabel="Ring" onCode={onCode} />);
  const field = screen.getByLabelText('Ring');
  fireEvent.changeText(field, 'GN1');
  fireEvent(field, 'blur');
  fireEvent(field, 'blur');
  expect(onCode.mock.calls).toEqual([['GN1']]);
});

it('requests the focus until the native view confirms it', () => {
  render(<RingScannerInput accessibilityLabel="Ring" onCode={jest.fn()} />);
  const { focus, isFocused } = screen.UNSAFE_getByType(TextInput).instance;
  focus.mockClear();
  isFocused.mockReturnValue(true);
  jest.advanceTimersByTime(500);
  expect(focus).toHaveBeenCalledTimes(2);

  fireEvent(screen.getByLabelText('Ring'), 'focus');
  jest.advanceTimersByTime(500);
  expect(focus).toHaveBeenCalledTimes(2);
});
