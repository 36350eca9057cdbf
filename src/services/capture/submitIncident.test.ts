import { expect, it, vi } from 'vitest';
import { createIncidentFormSchema } from './submitIncident';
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
const createIncidentDraft = (order) => ({
  ...FIELDS,
  kind: 'incident',
  id: 'incident-1',
  order,
  photoPaths: [],
});

it.each([
  [{}, []],
  [{ rescheduledTo: '2027-02-06' }, []],
  [{ rescheduledTo: '2027-02-07' }, ['rescheduledTo']],
  [{ rescheduledTo: '2027-01-07' }, ['rescheduledTo']],
  [{ reason: null }, ['reason']],
  [{ reason: 'other', note: '  ' }, ['note']],
  [{ note: 'a'.repeat(501) }, ['note']],
])('at 19:30 in Lima, finds in %o the invalid fields %o', (changes, expectedFields) => {
  vi.setSystemTime('2027-01-08T00:30:00Z');
  const { error } = createIncidentFormSchema('America/Lima').safeParse({ ...FIELDS, ...changes });
  expect(error?.issues.map(({ path }) => path[0]) ?? []).toEqual(expectedFields);
});

it('saves one incident, without a position, when Save is tapped twice', async () => {
  const phone = await openCaptureHarness({});
  const draft = createIncidentDraft(phone.orders[0]);
  await Promise.all([1, 2].map(() => phone.capture.submitIncident(draft)));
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
  await phone.capture.submitIncident(createIncidentDraft(phone.orders[0]));
  expect(phone.listPayloads('incident')).toMatchObject([expectedPosition]);
});

it('prefers an accurate recent fix to a later inaccurate one', async () => {
  const phone = await openCaptureHarness({});
  phone.capture.location.retainWatch();
  phone.gps.emitReading(POSITION);
  await advanceTime(3000);
  phone.gps.emitReading({ accuracyM: 400 });
  await phone.capture.submitIncident(createIncidentDraft(phone.orders[0]));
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
  phone.capture.updateIncident({
    ...createIncidentDraft(phone.orders[0]),
    note: 'Dog at the gate',
  });
  await phone.restart();
  expect(phone.listDrafts()).toMatchObject([RECEIVER, { note: 'Dog at the gate' }]);
});

it("takes the order out of its proof, and keeps that proof's other receipts", async () => {
  const phone = await openCaptureHarness({}, { id: 'order-2' });
  phone.capture.addReceipt(await phone.startProof(), {
    order: phone.orders[1],
    scanMethod: 'ring',
  });
  await phone.capture.submitIncident(createIncidentDraft(phone.orders[0]));
  await phone.restart();
  expect(phone.listDrafts()).toMatchObject([
    { ...RECEIVER, scans: [{ order: { id: 'order-2' } }] },
  ]);
});
