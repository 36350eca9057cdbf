import { expect, it, vi } from 'vitest';
import { createIncidentFormSchema } from './incidentCapture';
import {
  advanceTime,
  openCaptureHarness,
  RECEIVER,
  registerCaptureHooks,
} from './testing/captureHarness';

registerCaptureHooks();

const FIELDS = {
  reason: 'customer_absent',
  note: '',
  outcome: 'rescheduled',
  rescheduledTo: '2027-01-08',
};
const fillIncident = (phone, changes) =>
  phone.capture.updateIncident(phone.orders[0], { ...FIELDS, ...changes });
const listInvalidFields = (phone, changes) =>
  createIncidentFormSchema(() => phone.capture.getRescheduleDates(phone.orders[0].id))
    .safeParse({ ...FIELDS, ...changes })
    .error?.issues.map(({ path }) => path[0]) ?? [];

it.each([
  [{}, []],
  [{ rescheduledTo: '2027-02-06' }, []],
  [{ rescheduledTo: '2027-02-07' }, ['rescheduledTo']],
  [{ rescheduledTo: '2027-01-07' }, ['rescheduledTo']],
  [{ reason: null }, ['reason']],
  [{ reason: 'other', note: '  ' }, ['note']],
  [{ note: 'a'.repeat(501) }, ['note']],
])('at 19:30 in Lima, finds in %o the invalid fields %o', async (changes, expectedFields) => {
  vi.setSystemTime('2027-01-08T00:30:00Z');
  expect(listInvalidFields(await openCaptureHarness({}), changes)).toEqual(expectedFields);
});

it('saves one incident, without a position, when Save is tapped twice', async () => {
  const phone = await openCaptureHarness({});
  const draftId = fillIncident(phone);
  await Promise.allSettled([1, 2].map(() => phone.capture.submitIncident(draftId)));
  expect(phone.listPayloads('incident')).toMatchObject([{ ...FIELDS, lat: null, lng: null }]);
});

const POSITION = { lat: -12.12, lng: -77.03, accuracyM: 8 };
const NO_POSITION = { lat: null, lng: null, accuracyM: null };

it.each([
  [10_000, POSITION],
  [10_001, NO_POSITION],
  [-60_000, NO_POSITION],
])('with a fix whose age is %i ms, saves %o', async (ageMs, expectedPosition) => {
  const phone = await openCaptureHarness({});
  phone.capture.location.retainWatch();
  phone.gps.emitReading(POSITION);
  // Runs no timer, as in the background.
  vi.setSystemTime(Date.now() + ageMs);
  await phone.capture.submitIncident(fillIncident(phone));
  expect(phone.listPayloads('incident')).toMatchObject([expectedPosition]);
});

it('prefers an accurate recent fix to a later inaccurate one', async () => {
  const phone = await openCaptureHarness({});
  phone.capture.location.retainWatch();
  phone.gps.emitReading(POSITION);
  await advanceTime(3000);
  phone.gps.emitReading({ accuracyM: 400 });
  await phone.capture.submitIncident(fillIncident(phone));
  expect(phone.listPayloads('incident')).toMatchObject([POSITION]);
});

it('stops reporting a fix to the screen once it is too old to be saved', async () => {
  const { capture, gps } = await openCaptureHarness({});
  capture.location.retainWatch();
  gps.emitReading({ ...POSITION, timestampMs: Date.now() - 8000 });
  expect(capture.location.store.getState().latestFix).toMatchObject(POSITION);
  await advanceTime(2001);
  expect(capture.location.store.getState().latestFix).toBeNull();
});

it("restores an order's proof and incident side by side", async () => {
  const phone = await openCaptureHarness({});
  await phone.startProof();
  fillIncident(phone, { note: 'Dog at the gate' });
  await phone.restart();
  expect(phone.listDrafts()).toMatchObject([RECEIVER, { note: 'Dog at the gate' }]);
});

it("takes the order out of its proof, and keeps that proof's other receipts", async () => {
  const phone = await openCaptureHarness({ customerId: 'c1' }, { id: 'order-2', customerId: 'c1' });
  phone.scanOrder(phone.orders[1], { type: 'receipts', draftId: await phone.startProof() });
  await phone.capture.submitIncident(fillIncident(phone));
  await phone.restart();
  expect(phone.listDrafts()).toMatchObject([
    { ...RECEIVER, scans: [{ order: { id: 'order-2' } }] },
  ]);
});

it("keeps the door's time and position when it is saved an hour later and 2 km away", async () => {
  const phone = await openCaptureHarness({});
  const draftId = fillIncident(phone);
  phone.gps.emitReading({ ...POSITION, mocked: true });
  await phone.restart();
  await advanceTime(3_600_000);
  phone.capture.location.retainWatch();
  phone.gps.emitReading({ lat: -12.14, accuracyM: 3 });
  fillIncident(phone, { note: 'Nobody answers' });
  await phone.capture.submitIncident(draftId);
  expect(phone.listPayloads('incident')).toMatchObject([
    { ...POSITION, createdAt: '2027-01-07T15:00:00.000Z', locationMocked: true },
  ]);
});

it.each([
  [60_000, POSITION],
  [60_001, NO_POSITION],
])('with a first fix %i ms after the first entry, saves %o', async (delayMs, expectedPosition) => {
  const phone = await openCaptureHarness({});
  phone.capture.location.retainWatch();
  const draftId = fillIncident(phone);
  await advanceTime(delayMs);
  phone.gps.emitReading(POSITION);
  await phone.capture.submitIncident(draftId);
  expect(phone.listPayloads('incident')).toMatchObject([expectedPosition]);
});

it("takes its time and its dates from the server's clock when the phone's is a year ahead", async () => {
  const phone = await openCaptureHarness({});
  const trueTimeMs = Date.now();
  phone.platform.systemClock.getMonotonicTimeMs = () => trueTimeMs;
  phone.session.clock.startContact()('2027-01-07T15:00:00.000Z');
  vi.setSystemTime('2028-01-07T15:00:00Z');
  expect(listInvalidFields(phone, { rescheduledTo: '2028-01-08' })).toEqual(['rescheduledTo']);
  await phone.capture.submitIncident(fillIncident(phone));
  expect(phone.listPayloads('incident')).toMatchObject([
    { createdAt: '2027-01-07T15:00:00.000Z', deviceCapturedAt: '2028-01-07T15:00:00.000Z' },
  ]);
});

it("offers yesterday's draft only the future dates that the server accepts for it", async () => {
  const phone = await openCaptureHarness({});
  fillIncident(phone);
  vi.setSystemTime('2027-01-08T15:00:00Z');
  expect(phone.capture.getRescheduleDates(phone.orders[0].id)).toEqual({
    from: '2027-01-09',
    to: '2027-02-06',
  });
});

it('carries over the photo that was taken on Proof', async () => {
  const phone = await openCaptureHarness({});
  await phone.capture.addPhoto(await phone.startProof());
  await phone.capture.submitIncident(fillIncident(phone));
  const [{ photoPaths }] = phone.listPayloads('incident');
  expect(await Promise.all(photoPaths.map(phone.session.data.evidenceFiles.readText))).toEqual([
    'cache://door',
  ]);
  expect(phone.listDrafts()).toEqual([]);
});
