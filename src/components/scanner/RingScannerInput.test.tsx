import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Platform, TextInput } from 'react-native';
import '../../i18n/i18n';
import { useRingScans } from '../../store/ringInput';
import { ThemedTextInput } from '../ThemedTextInput';
import { RingScannerInput } from './RingScannerInput';

const mockCapture = {
  codes: { isRouteCode: (code) => /^GN\d+X*$/.test(code), hasMultilineCodes: () => false },
};
jest.mock('../../store/captureHooks', () => ({ useCapture: () => mockCapture }));

function RingHost({ onCode, children }) {
  useRingScans(onCode);
  return (
    <>
      <RingScannerInput />
      {children}
    </>
  );
}

function NameField() {
  const [name, setName] = useState('Julio');
  return <ThemedTextInput testID="name" value={name} maxLength={8} onChangeText={setName} />;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('reads 50 codes of 40 characters exactly while re-rendering, when the field ignores clear()', () => {
  const expectedCodes = Array.from({ length: 50 }, (_, index) => `GN${index}`.padEnd(40, 'X'));
  const codes = [];
  const createInput = () => <RingHost onCode={(code) => codes.push(code)} />;
  render(createInput());
  const field = screen.getByTestId('ring-scanner-input');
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
  render(<RingHost onCode={onCode} />);
  const field = screen.getByTestId('ring-scanner-input');
  fireEvent.changeText(field, 'GN1');
  fireEvent(field, 'blur');
  fireEvent(field, 'blur');
  expect(onCode.mock.calls).toEqual([['GN1']]);
});

it('requests the focus until the native view confirms it', () => {
  render(<RingHost onCode={jest.fn()} />);
  const { focus, isFocused } = screen.UNSAFE_getByType(TextInput).instance;
  jest.advanceTimersByTime(0);
  focus.mockClear();
  isFocused.mockReturnValue(true);
  jest.advanceTimersByTime(500);
  expect(focus).toHaveBeenCalledTimes(2);

  fireEvent(screen.getByTestId('ring-scanner-input'), 'focus');
  jest.advanceTimersByTime(500);
  expect(focus).toHaveBeenCalledTimes(2);
});

it('uses a keyboard type that no input method rewrites', () => {
  render(<RingHost onCode={jest.fn()} />);
  expect(screen.getByTestId('ring-scanner-input')).toHaveProp(
    'keyboardType',
    { android: 'visible-password', ios: 'ascii-capable' }[Platform.OS],
  );
});

it("takes a code longer than a visible field's limit out of that field, and leaves it the focus", () => {
  const onCode = jest.fn();
  render(
    <RingHost onCode={onCode}>
      <NameField />
    </RingHost>,
  );
  const { focus, isFocused } = screen.UNSAFE_getAllByType(TextInput)[1].instance;
  focus.mockClear();
  isFocused.mockReturnValue(true);
  const field = screen.getByTestId('name');
  for (const character of 'GN0047755') fireEvent.changeText(field, field.props.value + character);
  fireEvent(field, 'submitEditing', {});
  act(() => jest.advanceTimersByTime(500));

  expect(onCode.mock.calls).toEqual([['GN0047755']]);
  expect(field).toHaveDisplayValue('Julio');
  expect(focus).not.toHaveBeenCalled();

  fireEvent.changeText(field, 'Julio Portero');
  act(() => jest.advanceTimersByTime(500));
  expect(field).toHaveDisplayValue('Julio Po');
});
