import { RING_IDLE_TIMEOUT_MS, type RingReader } from './ringLineJoiner';

/** An order's code counts as scanned at this mean rate, which allows for a lagging interface. */
const MAX_ROUTE_CODE_MS_PER_CHARACTER = 150;
/** Any other text counts as scanned only at a rate that no person reaches. */
const MAX_UNKNOWN_CODE_MS_PER_CHARACTER = 50;
const MIN_UNKNOWN_CODE_KEYSTROKES = 6;
const MAX_EDIT_INTERVAL_MS = 2000;

interface Edit {
  previousText: string;
  /** The lengths of the unchanged text before and after the edit. */
  prefixLength: number;
  suffixLength: number;
  timeMs: number;
}

export interface FieldScanHandlers {
  /** A scan ended. `text` is what the field held before it. */
  onRestoreText(text: string): void;
  /** The last Enter was a person's. */
  onSubmit(): void;
  /** No keystroke arrived for `RING_IDLE_TIMEOUT_MS`. */
  onIdle(): void;
}

export interface FieldScanDetector {
  recordChange(renderedText: string, text: string): void;
  recordEnter(): void;
  dispose(): void;
}

function describeEdit(previousText: string, text: string): Edit {
  const maxLength = Math.min(previousText.length, text.length);
  let [prefixLength, suffixLength] = [0, 0];
  while (prefixLength < maxLength && previousText[prefixLength] === text[prefixLength])
    prefixLength++;
  while (
    prefixLength + suffixLength < maxLength &&
    previousText.at(-1 - suffixLength) === text.at(-1 - suffixLength)
  )
    suffixLength++;
  return { previousText, prefixLength, suffixLength, timeMs: Date.now() };
}

/** Separates the codes that a ring types into a visible field from the text that a person types. */
export function createFieldScanDetector(
  { codes, onCode }: RingReader,
  handlers: FieldScanHandlers,
): FieldScanDetector {
  let edits: Edit[] = [];
  /** The edits since the field was last idle. */
  let burstEdits: Edit[] = [];
  let fieldText = '';
  let isEnterPending = false;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  const getTextSince = ({ prefixLength, suffixLength }: Edit): string =>
    fieldText.slice(prefixLength, fieldText.length - suffixLength);

  function emitCode(firstEdit: Edit): void {
    [edits, burstEdits, isEnterPending] = [[], [], false];
    handlers.onRestoreText(firstEdit.previousText);
    onCode(getTextSince(firstEdit));
  }

  function isUnknownCodeStart(edit: Edit, index: number): boolean {
    const keystrokeCount = burstEdits.length - index;
    const durationMs = (burstEdits.at(-1)?.timeMs ?? 0) - edit.timeMs;
    const code = getTextSince(edit);
    return (
      keystrokeCount >= MIN_UNKNOWN_CODE_KEYSTROKES &&
      durationMs <= keystrokeCount * MAX_UNKNOWN_CODE_MS_PER_CHARACTER &&
      /\d/.test(code)
    );
  }

  function handleIdle(): void {
    const firstEdit = isEnterPending ? burstEdits.find(isUnknownCodeStart) : undefined;
    if (firstEdit) emitCode(firstEdit);
    else if (isEnterPending) handlers.onSubmit();
    [burstEdits, isEnterPending] = [[], false];
    handlers.onIdle();
  }

  function recordEnter(): void {
    const isBurst = burstEdits.length > 0;
    // One edit followed by a pause is a paste, and a code cannot be entered by hand.
    const firstEdit = (isBurst ? edits : edits.slice(0, -1)).find((edit) => {
      const code = getTextSince(edit);
      return (
        Date.now() - edit.timeMs <= code.length * MAX_ROUTE_CODE_MS_PER_CHARACTER &&
        codes.isRouteCode(code, 'ring')
      );
    });
    if (firstEdit) emitCode(firstEdit);
    else if (isBurst) isEnterPending = true;
    else handlers.onSubmit();
  }

  return {
    recordEnter,
    recordChange(renderedText, text) {
      // Within a burst, the rendered value can lag behind the field.
      const edit = describeEdit(burstEdits.length > 0 ? fieldText : renderedText, text);
      if (edit.timeMs - (edits.at(-1)?.timeMs ?? 0) > MAX_EDIT_INTERVAL_MS) edits = [];
      edits.push(edit);
      burstEdits.push(edit);
      fieldText = text;
      clearTimeout(idleTimer);
      idleTimer = setTimeout(handleIdle, RING_IDLE_TIMEOUT_MS);
      // A multiline field receives Enter as text.
      if (getTextSince(edit).endsWith('\n')) recordEnter();
    },
    dispose: () => clearTimeout(idleTimer),
  };
}
