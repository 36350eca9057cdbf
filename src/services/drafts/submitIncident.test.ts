import { expect, it, vi } from 'vitest';
import { addReceipt } from './proofScans';
import { createIncidentFormSchema, submitIncident } from './submitIncident';
import { openCaptureHarness, RECEIVER, registerCaptureHooks } from './testing/captureHarness';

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
  await Promise.all([1, 2].map(() => submitIncident(phone.capture, draft, null)));
  expect(phone.listPayloads('incident')).toMatchObject([{ ...FIELDS, lat: null, lng: null }]);
});

it("restores an order's proof and incident side by side", async () => {
  const phone = await openCaptureHarness({});
  await phone.startProof();
  phone.capture.drafts.saveDraft({
    ...createIncidentDraft(phone.orders[0]),
    note: 'Dog at the gate',
  });
  await phone.restart();
  expect(phone.listDrafts()).toMatchObject([RECEIVER, { note: 'Dog at the gate' }]);
});

it("takes the order out of its proof, and keeps that proof's other receipts", async () => {
  const phone = await openCaptureHarness({}, { id: 'order-2' });
  addReceipt(phone.capture, await phone.startProof(), {
    order: phone.orders[1],
    scanMethod: 'ring',
  });
  await submitIncident(phone.capture, createIncidentDraft(phone.orders[0]), null);
  await phone.restart();
  expect(phone.listDrafts()).toMatchObject([
    { ...RECEIVER, scans: [{ order: { id: 'order-2' } }] },
  ]);
});
