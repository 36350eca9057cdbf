import { expect, it } from 'vitest';
import { listTypedLines } from './ringKeystrokes';

const DEFAULT_SETTINGS = { ringLayout: 'us', isCapsLockOn: false, hasSymbologyPrefix: false };

it.each([
  ['NumFac: 1\r\nFecFac: 2\nx\u001dy', {}, ['NumFac: 1', 'FecFac: 2', 'xy']],
  ['20|S001-49/a', { ringLayout: 'spain' }, ["20ÇS001'49-a"]],
  ['20|S001-49/a', { ringLayout: 'latinAmerica' }, ["20]S001'49-a"]],
  ['Gn1;', { isCapsLockOn: true, ringLayout: 'spain' }, ['gN1Ñ']],
  ['A\nB', { hasSymbologyPrefix: true }, [']Q1A', 'B']],
])('types code=%j with settings=%j', (code, settings, expectedLines) => {
  expect(listTypedLines(code, { ...DEFAULT_SETTINGS, ...settings })).toEqual(expectedLines);
});
