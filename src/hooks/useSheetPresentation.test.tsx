import { act, renderHook } from '@testing-library/react-native';
import { SHEET_ANIMATION_DURATION_MS, useSheetPresentation } from './useSheetPresentation';

jest.useFakeTimers();

function renderOpenSheet() {
  const onClose = jest.fn();
  const forceClose = jest.fn();
  const { result, rerender } = renderHook((visible) => useSheetPresentation(visible, onClose), {
    initialProps: false,
  });
  expect(result.current.mountKey).toBeNull();
  rerender(true);
  result.current.sheetRef.current = { forceClose };
  return { result, forceClose, onClose, setVisible: rerender };
}

const finishAnimation = () => act(() => jest.advanceTimersByTime(SHEET_ANIMATION_DURATION_MS));

it('unmounts after the closing animation, even when the library reports nothing', () => {
  const { result, forceClose, setVisible } = renderOpenSheet();
  setVisible(false);
  expect(forceClose).toHaveBeenCalledTimes(1);
  expect(result.current.mountKey).not.toBeNull();
  finishAnimation();
  expect(result.current.mountKey).toBeNull();
});

it('mounts a new sheet when reopened during the closing animation', () => {
  const { result, setVisible } = renderOpenSheet();
  const firstKey = result.current.mountKey;
  setVisible(false);
  setVisible(true);
  finishAnimation();
  expect([null, firstKey]).not.toContain(result.current.mountKey);
});

it('reports a dismissal by gesture, and not one that its owner asked for', () => {
  const { result, onClose, setVisible } = renderOpenSheet();
  result.current.onSheetClose();
  expect(onClose).toHaveBeenCalledTimes(1);
  setVisible(false);
  result.current.onSheetClose();
  expect(onClose).toHaveBeenCalledTimes(1);
});
