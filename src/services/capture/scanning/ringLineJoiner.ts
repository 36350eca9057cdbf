import type { CodeMatcher } from './codeMatcher';

/** A scanner never pauses this long within a code, and a person rarely scans twice within it. */
export const RING_IDLE_TIMEOUT_MS = 300;

/** Recognises and receives the codes that a ring types into any field. */
export interface RingReader {
  codes: Pick<CodeMatcher, 'isRouteCode' | 'hasMultilineCodes'>;
  onCode(code: string): void;
}

export interface RingLineJoiner {
  recordKeystroke(): void;
  addLine(line: string): void;
}

/** Joins the lines of a code, each of which a ring ends with Enter like a whole code. */
export function createRingLineJoiner({ codes, onCode }: RingReader): RingLineJoiner {
  const lines: string[] = [];
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  function emitLines(lineCount = lines.length): void {
    const code = lines.splice(0, lineCount).join('');
    if (code.trim() !== '') onCode(code);
  }

  return {
    // The Enter of the line that has started restarts the timer.
    recordKeystroke: () => clearTimeout(idleTimer),
    addLine(line) {
      clearTimeout(idleTimer);
      lines.push(line);
      const startIndex = lines.findIndex((_, index) =>
        codes.isRouteCode(lines.slice(index).join(''), 'ring'),
      );
      if (startIndex > 0) emitLines(startIndex);
      if (startIndex >= 0 || !codes.hasMultilineCodes()) emitLines();
      else idleTimer = setTimeout(() => emitLines(), RING_IDLE_TIMEOUT_MS);
    },
  };
}
