import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createCameraCodeFilter } from './cameraCodeFilter';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it('accepts each of two codes once while both stay in view', () => {
  const isNewCode = createCameraCodeFilter();
  const acceptedCodes = [];
  for (let frameIndex = 0; frameIndex < 300; frameIndex++) {
    acceptedCodes.push(...['A', 'B'].filter(isNewCode));
    vi.advanceTimersByTime(100);
  }
  expect(acceptedCodes).toEqual(['A', 'B']);
  expect(isNewCode('C')).toBe(true);
});

it('accepts a code again after it left the view', () => {
  const isNewCode = createCameraCodeFilter();
  isNewCode('A');
  vi.advanceTimersByTime(2500);
  expect(isNewCode('A')).toBe(true);
});
