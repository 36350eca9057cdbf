import { expect, it } from 'vitest';
import { createOrderFixture } from '../testing/fixtures';
import { findNextStop } from './continuousScanning';
import { advanceTime, openCaptureHarness, registerCaptureHooks } from './testing/captureHarness';

registerCaptureHooks();

const UNATTENDED = { unattendedAllowed: true };
const scanOrder = (phone, index = 0) =>
  phone.capture.deliverUnattended({ order: phone.orders[index], scanMethod: 'ring' }, 'mailbox');

it('keeps a scan that arrives while an earlier one waits, and gives each its own time and fix', async () => {
  const phone = await openCaptureHarness(UNATTENDED, UNATTENDED);
  const first = scanOrder(phone, 0);
  phone.gps.emitReading({ lat: -12.121, accuracyM: 70 });
  await advanceTime(12_000);
  expect(scanOrder(phone, 0).type).toBe('already_scanned');
  const second = scanOrder(phone, 1);
  await advanceTime(5000);
  phone.gps.emitReading({ lat: -12.122 });

  expect(await Promise.all([first.result, second.result])).toMatchObject([
    { type: 'saved' },
    { type: 'saved' },
  ]);
  expect(phone.listPayloads('delivery')).toMatchObject([
    {
      capturedAt: '2027-01-07T15:00:00.000Z',
      lat: -12.121,
      handoverMethod: 'mailbox',
      receiverName: null,
    },
    { capturedAt: '2027-01-07T15:00:12.000Z', lat: -12.122 },
  ]);
  expect(await phone.listDraftRows()).toEqual([]);
});

it('leaves a draft without a fix, which a later fix does not confirm and a new scan does', async () => {
  const phone = await openCaptureHarness(UNATTENDED);
  phone.capture.location.retainWatch();
  const { result } = scanOrder(phone);
  await advanceTime(60_000);
  phone.gps.emitReading();
  expect((await result).type).toBe('no_fix');
  expect(phone.listDrafts()).toMatchObject([{ isAutomatic: false, scans: [{ fix: null }] }]);
  await scanOrder(phone).result;
  expect(phone.listPayloads('delivery')).toMatchObject([
    { capturedAt: '2027-01-07T15:01:00.000Z' },
  ]);
});

it('completes a scan with a weak fix after a restart', async () => {
  const phone = await openCaptureHarness(UNATTENDED);
  const { result } = scanOrder(phone);
  phone.gps.emitReading({ accuracyM: 80 });
  await phone.restart();
  expect((await result).type).toBe('interrupted');
  expect(phone.listPayloads('delivery')).toMatchObject([{ accuracyM: 80 }]);
});

it('keeps the scan as a draft on a full disk', async () => {
  const phone = await openCaptureHarness(UNATTENDED);
  phone.disk.isFull = true;
  const { result } = scanOrder(phone);
  phone.gps.emitReading();
  expect((await result).type).toBe('not_saved');
  expect(phone.listDrafts()).toMatchObject([{ isAutomatic: false }]);
});

it('sends an order to Proof without the flag, with a high value, or with a receiver already entered', async () => {
  const phone = await openCaptureHarness({}, { ...UNATTENDED, highValue: true }, UNATTENDED);
  await phone.startProof(phone.orders[2]);
  for (const index of [0, 1, 2]) expect(scanOrder(phone, index).type).toBe('needs_proof');
});

it('finds the next open stop, and returns to skipped ones at the end of the route', () => {
  const statuses = ['pending', 'delivered', 'rescheduled', 'pending', 'en_route'];
  const orders = statuses.map((status, index) =>
    createOrderFixture({ id: `order-${index}`, status, routeSequence: index }),
  );
  const findStopId = (lastOrder, ...excludedIds) =>
    findNextStop(orders.toReversed(), lastOrder, new Set(excludedIds))?.id;
  expect(findStopId(null)).toBe('order-0');
  expect(findStopId(orders[1])).toBe('order-3');
  expect(findStopId(orders[3], 'order-3')).toBe('order-4');
  expect(findStopId(orders[4], 'order-4')).toBe('order-0');
  expect(findStopId(null, 'order-0', 'order-3', 'order-4')).toBeUndefined();
});
