import { trackScannedCode } from './courierRoute';
import { deviceSettings } from './deviceSettings';
import { listTypedLines } from './ringKeystrokes';
import { recordSystemEvent } from './systemEvents';

function insertText(field: HTMLInputElement | HTMLTextAreaElement, text: string): void {
  // React detects the change only when the value does not go through the `value` setter.
  field.setRangeText(text, field.value.length, field.value.length, 'end');
  field.dispatchEvent(new InputEvent('input', { bubbles: true, data: text }));
}

function typeLine(line: string): void {
  const field = document.activeElement;
  if (!(field instanceof HTMLInputElement || field instanceof HTMLTextAreaElement)) {
    return recordSystemEvent({ type: 'scanner_inactive' });
  }
  insertText(field, line);
  const enterEvent = new KeyboardEvent('keydown', {
    bubbles: true,
    cancelable: true,
    key: 'Enter',
  });
  if (field.dispatchEvent(enterEvent) && field instanceof HTMLTextAreaElement)
    insertText(field, '\n');
}

/** Types each line of `code` and Enter into the focused field, as a keyboard-mode scanner does. */
export function typeRingCode(code: string): void {
  trackScannedCode(code);
  listTypedLines(code, deviceSettings.getState()).forEach(typeLine);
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
