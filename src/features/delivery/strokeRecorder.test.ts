import { signatureSchema } from '@constancia/domain';
import { expect, it } from 'vitest';
import { createStrokeRecorder, SIGNATURE_CANVAS } from './strokeRecorder';

it('scales points to the canvas, keeps them inside it and drops jitter', () => {
  const recorder = createStrokeRecorder(() => {});
  recorder.setPadWidth(180);
  recorder.setPadWidth(0);
  for (const position of [
    { x: 10, y: 10 },
    { x: 10.1, y: 10 },
    { x: 500, y: -20 },
  ])
    recorder.addPoint(position);
  expect(recorder.finishStroke().flat()).toEqual([20, 20, 360, 0]);
  expect(recorder.finishStroke()).toEqual([]);
});

it('keeps an endless stroke valid for the server', () => {
  const recorder = createStrokeRecorder(() => {});
  for (let index = 0; index < 6000; index++)
    recorder.addPoint({ x: (index * 7) % 360, y: index % 150 });
  expect(
    signatureSchema.safeParse({ ...SIGNATURE_CANVAS, strokes: [recorder.finishStroke()] }).success,
  ).toBe(true);
});
