export interface RingInputBuffer {
  /** Records the field's whole text after a keystroke. */
  recordText(text: string): void;
  /** Returns the text typed since the previous call, or null when there is none. */
  takeLine(submittedText?: string): string | null;
  hasUnreadText(): boolean;
}

/**
 * Splits the text of the scanner field into lines. A native field ignores `clear()` while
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
    takeLine(submittedText = fieldText) {
      const offset = submittedText.startsWith(consumedPrefix) ? consumedPrefix.length : 0;
      fieldText = consumedPrefix = submittedText;
      return submittedText.slice(offset) || null;
    },
    hasUnreadText: () => fieldText !== consumedPrefix,
  };
}
