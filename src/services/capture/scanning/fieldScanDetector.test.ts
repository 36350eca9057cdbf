import { canonicalizeCode } from '@constancia/domain';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { MULTILINE_CODE } from '../../../../packages/domain/src/testing/bill-codes';
import { createFieldScanDetector } from './fieldScanDetector';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const CODE = 'GN0047755TE6Q';
const ROUTE_CODES = [CODE, MULTILINE_CODE].map(canonicalizeCode);
const [RING_INTERVAL_MS, PERSON_INTERVAL_MS] = [10, 250];

function createField({ isMultiline = false, suffix = '' } = {}) {
  const field = { text: suffix, codes: [], submitCount: 0 };
  const detector = createFieldScanDetector(
    {
      codes: { isRouteCode: (code) => ROUTE_CODES.includes(canonicalizeCode(code)) },
      onCode: (code) => field.codes.push(canonicalizeCode(code)),
    },
    {
      onRestoreText: (text) => (field.text = text),
      onSubmit: () => field.submitCount++,
      onIdle() {},
    },
  );
  /** Inserts each item of `keys` before `suffix`, and then pauses. */
  function typeKeys(keys, intervalMs) {
    for (const key of keys) {
      const previousText = field.text;
      if (key === '\n' && !isMultiline) {
        detector.recordEnter();
      } else {
        field.text = `${previousText.slice(0, previousText.length - suffix.length)}${key}${suffix}`;
        detector.recordChange(previousText, field.text);
      }
      vi.advanceTimersByTime(intervalMs);
    }
    vi.advanceTimersByTime(500);
  }
  return { field, typeKeys };
}

it.each(
  [CODE, MULTILINE_CODE, 'XY99887766', 'Linea: 1\nLinea: 2'].flatMap((code) =>
    [{}, { isMultiline: true }, { suffix: ' Soto' }].map((options) => [
      code.slice(0, 13),
      options,
      code,
    ]),
  ),
)('takes the scan %s out of a field with %o', (_name, options, code) => {
  const { field, typeKeys } = createField(options);
  typeKeys('Julio', PERSON_INTERVAL_MS);
  typeKeys(`${code}\n`, RING_INTERVAL_MS);
  expect(field).toEqual({
    text: `Julio${options.suffix ?? ''}`,
    codes: [canonicalizeCode(code)],
    submitCount: 0,
  });
});

it("recognises an order's code that a slow render interrupts", () => {
  const { field, typeKeys } = createField();
  typeKeys(CODE.slice(0, 3), RING_INTERVAL_MS);
  typeKeys(`${CODE.slice(3)}\n`, RING_INTERVAL_MS);
  expect(field).toMatchObject({ text: '', codes: [CODE] });
});

it.each([
  ['a name typed at any speed', 'Julio Portero\n', RING_INTERVAL_MS],
  ['a number typed quickly', '40123456\n', 120],
  ["an order's code typed by hand", `${CODE}\n`, PERSON_INTERVAL_MS],
  ["an order's code that is pasted", [CODE, '\n'], 600],
])('leaves %s in the field, and submits it', (_name, keys, intervalMs) => {
  const { field, typeKeys } = createField();
  typeKeys(keys, intervalMs);
  expect(field).toEqual({ text: [...keys].join('').trim(), codes: [], submitCount: 1 });
});
