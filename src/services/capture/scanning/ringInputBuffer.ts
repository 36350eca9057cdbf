const CONTROL_CHARACTERS = /[\u0000-\u001f\u007f]/g;

export interface RingInputBuffer {
  /** Records the field's whole text after a keystroke. */
  recordText(text: string): void;
  /** Returns the code typed since the previous call, or null when there is none. */
  takeCode(submittedText?: string): string | null;
  hasUnreadText(): boolean;
}

/** Removes the prefix and suffix characters that a scanner can be configured to send. */
function normalizeCode(text: string): string {
  return text.replace(CONTROL_CHARACTERS, '').trim();
}

/**
 * Splits the text of the scanner field into codes. A native field ignores `clear()` while
 * JavaScript lags behind the keystrokes, so text that was already read can remain as a prefix.
 */
export function createRingInputBuffer(): RingInputBuffer {
  let fieldText = '';
  let consumedPrefix = '';

  return {
    recordText(text) {
      // A scanner only appends, so text that is no longer than the prefix follows a clear.
      if (text.length <= consumedPrefix.length) consumedPrefix = '';
      fieldText = text;
    },
    takeCode(submittedText = fieldText) {
      const offset = submittedText.startsWith(consumedPrefix) ? consumedPrefix.length : 0;
      fieldText = consumedPrefix = submittedText;
      return normalizeCode(submittedText.slice(offset)) || null;
    },
    hasUnreadText: () => fieldText !== consumedPrefix,
  };
}
