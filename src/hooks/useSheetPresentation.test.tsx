import { renderHook } from '@testing-library/react-native';
import { useSheetPresentation } from './useSheetPresentation';

function renderPresentation() {
  const onClose = jest.fn();
  const modal = { present: jest.fn(), dismiss: jest.fn() };
  const { result, rerender } = renderHook((visible) => useSheetPresentation(visible, onClose), {
    initialProps: false,
  });
  result.current.ref.current = modal;
  return { ...result.current, modal, onClose, setVisible: rerender };
}

it('waits for the opening animation before it dismisses', () => {
  const { modal, onChange, setVisible } = renderPresentation();
  setVisible(true);
  setVisible(false);
  expect(modal.dismiss).not.toHaveBeenCalled();
  onChange(0);
  expect(modal.dismiss).toHaveBeenCalledTimes(1);
});

it('presents again when reopened during the closing animation', () => {
  const { modal, onChange, onClose, onDismiss, setVisible } = renderPresentation();
  setVisible(true);
  onChange(0);
  setVisible(false);
  setVisible(true);
  onDismiss();
  expect(modal.present).toHaveBeenCalledTimes(2);
  expect(onClose).not.toHaveBeenCalled();
});

it('reports a dismissal by gesture, and does not dismiss the closed sheet again', () => {
  const { modal, onChange, onClose, onDismiss, setVisible } = renderPresentation();
  setVisible(true);
  onChange(0);
  onDismiss();
  setVisible(false);
  expect(onClose).toHaveBeenCalledTimes(1);
  expect(modal.dismiss).not.toHaveBeenCalled();
});
