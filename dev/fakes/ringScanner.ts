import { recordSystemEvent } from './systemEvents';

/** Types `code` and Enter into the focused field, as a keyboard-mode Bluetooth scanner does. */
export function typeRingCode(code: string): void {
  const field = document.activeElement;
  if (!(field instanceof HTMLInputElement)) return recordSystemEvent({ type: 'scanner_inactive' });
  // React detects the change only when the value does not go through the `value` setter.
  field.setRangeText(code, field.value.length, field.value.length, 'end');
  field.dispatchEvent(new InputEvent('input', { bubbles: true, data: code }));
  field.dispatchEvent(
    new KeyboardEvent('keydown', { bubbles: true, cancelable: true, key: 'Enter' }),
  );
}

/** Reports each code that is submitted in a text field, before the app receives it. */
export function onRingCode(handler: (code: string) => void): void {
  window.addEventListener(
    'keydown',
    ({ key, target }) => {
      if (key === 'Enter' && target instanceof HTMLInputElement) handler(target.value);
    },
    { capture: true },
  );
}
