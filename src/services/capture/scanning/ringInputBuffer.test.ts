import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createRingInputBuffer } from './ringInputBuffer';

it('reads every code exactly, whichever clears the field ignores and with CR or CR+LF', () => {
  // A two-letter alphabet makes repeats, and codes that start with the previous one, common.
  const scanArbitrary = fc.record({
    code: fc.stringMatching(/^[AB]{1,4}$/),
    isClearApplied: fc.boolean(),
    submitCount: fc.constantFrom(1, 2),
  });
  fc.assert(
    fc.property(fc.array(scanArbitrary, { minLength: 50, maxLength: 50 }), (scans) => {
      const buffer = createRingInputBuffer();
      const codes = [];
      let fieldText = '';
      for (const { code, isClearApplied, submitCount } of scans) {
        for (const character of code) buffer.recordText((fieldText += character));
        for (let index = 0; index < submitCount; index++) {
          codes.push(buffer.takeLine(fieldText));
          if (isClearApplied) fieldText = '';
        }
      }
      expect(codes.filter(Boolean)).toEqual(scans.map(({ code }) => code));
    }),
    { seed: 1 },
  );
});

it('reads a repeated code that arrives as one text change', () => {
  const buffer = createRingInputBuffer();
  for (let index = 0; index < 2; index++) {
    buffer.recordText('GN1');
    expect(buffer.takeLine('GN1')).toBe('GN1');
  }
});

it('reads the typed text once when Tab ends it instead of Enter', () => {
  const buffer = createRingInputBuffer();
  buffer.recordText('GN1');
  expect(buffer.hasUnreadText()).toBe(true);
  expect([buffer.takeLine(), buffer.takeLine()]).toEqual(['GN1', null]);
  expect(buffer.hasUnreadText()).toBe(false);
});
