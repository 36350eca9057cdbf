import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createLocationTracker } from './locationTracker';
import { ManualLocationProvider } from './testing/manualLocationProvider';

const advanceTime = (durationMs) => vi.advanceTimersByTimeAsync(durationMs);

async function startTracker() {
  const provider = new ManualLocationProvider();
  const tracker = createLocationTracker(provider);
  const releaseWatch = tracker.retainWatch();
  await tracker.checkAccess();
  const startAcquisition = () => {
    const acquisition = { accuracies: [], result: undefined };
    tracker
      .acquireLocationFix((fix) => acquisition.accuracies.push(fix.accuracyM))
      .then((fix) => (acquisition.result = fix));
    return acquisition;
  };
  return { provider, tracker, releaseWatch, startAcquisition };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('acquireLocationFix', () => {
  it('uses the latest accurate fix from before the scan without waiting', async () => {
    const { provider, startAcquisition } = await startTracker();
    provider.emitReading({ lat: -12.01, accuracyM: 4 });
    await advanceTime(5000);
    provider.emitReading({ lat: -12.02, accuracyM: 20 });
    await advanceTime(1000);
    provider.emitReading({ lat: -12.03, accuracyM: 90 });
    const acquisition = startAcquisition();
    await advanceTime(0);
    expect(acquisition.result).toMatchObject({ lat: -12.02, capturedAtMs: Date.now() - 1000 });
  });

  it.each([
    [10_000, true],
    [10_001, false],
  ])('with a fix %i ms before the scan, uses it: %s', async (ageMs, isUsed) => {
    const { provider, startAcquisition } = await startTracker();
    provider.emitReading();
    await advanceTime(ageMs);
    const acquisition = startAcquisition();
    await advanceTime(15_000);
    expect(acquisition.result !== null).toBe(isUsed);
  });

  it('reports each improvement and stops at 50 m', async () => {
    const { provider, startAcquisition } = await startTracker();
    const acquisition = startAcquisition();
    for (const accuracyM of [null, 300, 400, 51, 50, 5]) {
      await advanceTime(1000);
      provider.emitReading({ accuracyM });
    }
    expect(acquisition.accuracies).toEqual([null, 300, 51, 50]);
    expect(acquisition.result.accuracyM).toBe(50);
  });

  it('settles for the best weak fix at 15 s', async () => {
    const { provider, startAcquisition } = await startTracker();
    const acquisition = startAcquisition();
    for (const accuracyM of [200, 80, 120]) provider.emitReading({ accuracyM });
    await advanceTime(14_999);
    expect(acquisition.result).toBeUndefined();
    await advanceTime(1);
    expect(acquisition.result.accuracyM).toBe(80);
  });

  it('resolves with null at 15 s when the provider never responds', async () => {
    const { startAcquisition } = await startTracker();
    const acquisition = startAcquisition();
    await advanceTime(15_000);
    expect(acquisition.result).toBeNull();
  });

  it.each([{ lat: 0, lng: 0 }, { lat: NaN }, { lng: 181 }])('ignores %o', async (reading) => {
    const { provider, startAcquisition } = await startTracker();
    const acquisition = startAcquisition();
    provider.emitReading(reading);
    await advanceTime(15_000);
    expect(acquisition.result).toBeNull();
  });

  it.each([0, -1])('treats accuracyM=%i as unknown', async (accuracyM) => {
    const { provider, startAcquisition } = await startTracker();
    provider.emitReading({ accuracyM });
    const acquisition = startAcquisition();
    await advanceTime(0);
    expect(acquisition).toEqual({ accuracies: [null], result: undefined });
  });

  it('ignores cached readings, a batch with advancing timestamps included', async () => {
    const { provider, startAcquisition } = await startTracker();
    const acquisition = startAcquisition();
    provider.emitReading({ timestampMs: Date.now() - 600_000 });
    provider.emitReading({ timestampMs: Date.now() - 599_000 });
    await advanceTime(1000);
    provider.emitReading({ timestampMs: Date.now() - 300_000 });
    await advanceTime(14_000);
    expect(acquisition.result).toBeNull();
  });

  it.each([-3_600_000, 3_600_000])('accepts live readings with skewMs=%i', async (skewMs) => {
    const { provider, startAcquisition } = await startTracker();
    const acquisition = startAcquisition();
    provider.emitReading({ timestampMs: Date.now() + skewMs });
    await advanceTime(1000);
    provider.emitReading({ timestampMs: Date.now() + skewMs + 0.4 });
    await advanceTime(0);
    expect(acquisition.result.capturedAtMs).toBe(Date.now());
  });

  it('keeps a timely weak fix when the app resumes after the timeout', async () => {
    const { provider, startAcquisition } = await startTracker();
    const acquisition = startAcquisition();
    provider.emitReading({ accuracyM: 90 });
    vi.setSystemTime(Date.now() + 120_000);
    provider.emitReading({ accuracyM: 5 });
    await advanceTime(0);
    expect(acquisition.result.accuracyM).toBe(90);
  });

  it('gives overlapping scans their own timeouts on one watch', async () => {
    const { provider, startAcquisition } = await startTracker();
    const first = startAcquisition();
    await advanceTime(10_000);
    const second = startAcquisition();
    expect(provider.watches.size).toBe(1);
    await advanceTime(8000);
    provider.emitReading();
    await advanceTime(0);
    expect(first.result).toBeNull();
    expect(second.result.accuracyM).toBe(8);
  });
});

describe('the shared watch', () => {
  it('outlives the screen until the last acquisition ends', async () => {
    const { provider, releaseWatch, startAcquisition } = await startTracker();
    startAcquisition();
    releaseWatch();
    expect(provider.watches.size).toBe(1);
    await advanceTime(15_000);
    expect(provider.watches.size).toBe(0);
  });

  it('reports disabled services after an error, and restarts once they are on', async () => {
    const { provider, tracker } = await startTracker();
    provider.access = 'services_disabled';
    provider.emitError();
    await advanceTime(0);
    expect(tracker.store.getState().access).toBe('services_disabled');
    expect(provider.watches.size).toBe(0);
    provider.access = 'granted';
    await advanceTime(3000);
    expect(provider.watches.size).toBe(1);
  });

  it('notices that services were turned off when the provider only falls silent', async () => {
    const { provider, tracker } = await startTracker();
    provider.emitReading();
    provider.access = 'services_disabled';
    await advanceTime(3000);
    expect(tracker.store.getState()).toEqual({ access: 'services_disabled', latestFix: null });
  });

  it('clears latestFix when the readings stop', async () => {
    const { provider, tracker } = await startTracker();
    provider.emitReading();
    expect(tracker.store.getState().latestFix.accuracyM).toBe(8);
    await advanceTime(10_000);
    expect(tracker.store.getState().latestFix).toBeNull();
  });

  it('ends every acquisition and timer on dispose', async () => {
    const { provider, tracker, startAcquisition } = await startTracker();
    const acquisition = startAcquisition();
    tracker.dispose();
    await advanceTime(0);
    expect([acquisition.result, provider.watches.size, vi.getTimerCount()]).toEqual([null, 0, 0]);
  });
});
