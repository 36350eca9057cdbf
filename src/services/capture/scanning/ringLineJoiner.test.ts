import { expect, it } from 'vitest';
import { MULTILINE_CODE } from '../../../../packages/domain/src/testing/bill-codes';
import { advanceTime, openCaptureHarness, registerCaptureHooks } from '../testing/captureHarness';
import { createRingLineJoiner } from './ringLineJoiner';

registerCaptureHooks();

it.each([
  ['an 11-line code', [MULTILINE_CODE], ['matched:success']],
  ['an unknown 11-line code', [MULTILINE_CODE.replace('Campo9', 'Otro')], ['unknown:error']],
  ['an altered 11-line code', [MULTILINE_CODE.replaceAll(':', 'Ñ')], ['altered:error']],
  [
    'a truncated code between whole ones',
    ['GN1', MULTILINE_CODE.slice(0, 300), MULTILINE_CODE],
    ['matched:success', 'unknown:error', 'matched:success'],
  ],
])('gives one sound per code for %s', async (_name, typedCodes, expectedSounds) => {
  const phone = await openCaptureHarness({ qrValue: MULTILINE_CODE }, { qrValue: 'GN1' });
  const { codes, handleCode } = phone.capture;
  const joiner = createRingLineJoiner({
    codes,
    onCode: (code) => handleCode(code, 'ring', { type: 'route' }),
  });
  for (const line of typedCodes.join('\n').split('\n')) {
    joiner.recordKeystroke();
    await advanceTime(line.length * 10);
    joiner.addLine(line);
  }
  await advanceTime(300);
  expect(await phone.takeSounds()).toEqual(expectedSounds);
});

it('reports an unknown code at once on a route without multi-line codes', async () => {
  const { capture } = await openCaptureHarness({});
  const reportedCodes = [];
  createRingLineJoiner({
    codes: capture.codes,
    onCode: (code) => reportedCodes.push(code),
  }).addLine('GN9');
  expect(reportedCodes).toEqual(['GN9']);
});
