import { expect, it } from 'vitest';
import { createMemoryKeyValueStorage } from '../testing/nodePlatform';
import { openServerClock } from './serverClock';

const SERVER_TIME = '2027-01-07T15:00:00.000Z';
const HOUR_MS = 3_600_000;
const formatTime = (offsetMs) => new Date(Date.parse(SERVER_TIME) + offsetMs).toISOString();

async function openAnchoredClock() {
  const device = { wallTimeMs: Date.parse(SERVER_TIME), monotonicTimeMs: HOUR_MS };
  const platform = {
    keyValueStorage: createMemoryKeyValueStorage(),
    systemClock: {
      getWallTimeMs: () => device.wallTimeMs,
      getMonotonicTimeMs: () => device.monotonicTimeMs,
    },
  };
  const clock = await openServerClock(platform);
  clock.startContact()(SERVER_TIME);
  function advanceTime(durationMs) {
    device.wallTimeMs += durationMs;
    device.monotonicTimeMs += durationMs;
  }
  return { clock, device, advanceTime, restartApp: () => openServerClock(platform) };
}

it("ignores the phone's clock and reports it when it differs, also after a restart", async () => {
  const { clock, device, advanceTime, restartApp } = await openAnchoredClock();
  advanceTime(HOUR_MS);
  device.wallTimeMs += 300_000;
  expect(clock.readVisitTime()).toEqual({ time: formatTime(HOUR_MS) });

  device.wallTimeMs = Date.UTC(2010, 0);
  expect((await restartApp()).readVisitTime()).toEqual({
    time: formatTime(HOUR_MS),
    deviceTime: '2010-01-01T00:00:00.000Z',
  });
});

it("uses the phone's clock from a reboot until the next contact", async () => {
  const { device, advanceTime, restartApp } = await openAnchoredClock();
  advanceTime(HOUR_MS);
  device.monotonicTimeMs = 0;
  expect((await restartApp()).readVisitTime()).toEqual({ time: formatTime(HOUR_MS) });

  advanceTime(2 * HOUR_MS);
  expect((await restartApp()).readVisitTime()).toEqual({ time: formatTime(3 * HOUR_MS) });
});

it('reports both times after an undetected reboot', async () => {
  const { device, advanceTime, restartApp } = await openAnchoredClock();
  device.monotonicTimeMs = 0;
  advanceTime(3 * HOUR_MS);

  expect((await restartApp()).readVisitTime()).toEqual({
    time: formatTime(2 * HOUR_MS),
    deviceTime: formatTime(3 * HOUR_MS),
  });
});

it('is not set back by a slow response, or changed by one without a time', async () => {
  const { clock, advanceTime } = await openAnchoredClock();
  const recordServerTime = clock.startContact();
  advanceTime(80_000);
  recordServerTime(formatTime(1000));
  clock.startContact()('undefined');

  expect(clock.readVisitTime()).toEqual({ time: formatTime(80_000) });
});
