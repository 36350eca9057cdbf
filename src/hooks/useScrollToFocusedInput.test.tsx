import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';
import { useScrollToFocusedInput } from './useScrollToFocusedInput';

it.each([
  ['scrolls to a covered field', 500, true, [[{ y: 256 }]]],
  ['leaves a visible field', 200, true, []],
  ["ignores another screen's field", 500, false, []],
])('%s', (_title, inputBottom, isDescendant, expectedCalls) => {
  const scrollTo = jest.fn();
  const viewport = {
    scrollTop: 40,
    contains: () => isDescendant,
    getBoundingClientRect: () => ({ bottom: 300 }),
  };
  const scrollViewRef = { current: { scrollTo, getNativeScrollRef: () => viewport } };
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({ getBoundingClientRect: () => ({ bottom: inputBottom }) });
  renderHook(() => useScrollToFocusedInput(scrollViewRef, 16));

  DeviceEventEmitter.emit('keyboardDidShow', {});
  expect(scrollTo.mock.calls).toEqual(expectedCalls);
});
