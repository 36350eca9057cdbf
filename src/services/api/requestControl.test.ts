import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { runControlledRequest } from './requestControl';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function startRequest(config, clientSignal?: AbortSignal) {
  let sentConfig;
  void runControlledRequest(
    config,
    clientSignal,
    (value) => new Promise(() => (sentConfig = value)),
  );
  return sentConfig;
}

it('lets a transfer take any time while it progresses, and cancels it once it stalls', () => {
  const { signal, timeout, onUploadProgress, onDownloadProgress } = startRequest({
    stallTimeoutMs: 1000,
  });
  for (const reportProgress of [onUploadProgress, onUploadProgress, onDownloadProgress]) {
    vi.advanceTimersByTime(999);
    reportProgress();
  }
  expect([timeout, signal.aborted]).toEqual([0, false]);
  vi.advanceTimersByTime(1000);
  expect(signal.aborted).toBe(true);
});

it.each([0, 1])('cancels a request when signal %i of its two aborts', (index) => {
  const controllers = [new AbortController(), new AbortController()];
  const { signal } = startRequest({ signal: controllers[0].signal }, controllers[1].signal);
  controllers[index].abort();
  expect(signal.aborted).toBe(true);
});
