import { describe, expect, it } from 'vitest';
import {
  advanceTime,
  DOOR,
  openCaptureHarness,
  RECEIVER,
  registerCaptureHooks,
} from './testing/captureHarness';
import {
  GS1_CODE,
  MULTILINE_CODE,
  PAYMENT_CODE,
} from '../../../packages/domain/src/testing/bill-codes';

registerCaptureHooks();

const ROUTE = { type: 'route' };

describe('a code', () => {
  it.each([
    [{ status: 'pending' }, 'matched:success', 1],
    [{ status: 'en_route' }, 'matched:success', 1],
    [{ status: 'rejected' }, 'needs_approval:warning', 1],
    [{ status: 'rescheduled', rescheduledTo: '2027-01-08' }, 'needs_approval:warning', 1],
    [{ status: 'delivered' }, 'delivered:duplicate', 0],
    [{ status: 'delivered', proofIssue: 'rejected' }, 'proof_rejected:error', 0],
    [{ proofIssue: 'in_review' }, 'in_review:duplicate', 0],
    [{ status: 'cancelled' }, 'cancelled:error', 0],
  ])('of an order with %o gives %s', async (overrides, expectedSound, expectedDraftCount) => {
    const phone = await openCaptureHarness(overrides);
    phone.scanOrder();
    expect(await phone.takeSounds()).toEqual([expectedSound]);
    expect(phone.listDrafts()).toHaveLength(expectedDraftCount);
  });

  it.each(['GN2', 'gn1', 'GN', 'GN11'])(
    '%s does not match the order whose code is GN1',
    async (code) => {
      const phone = await openCaptureHarness({ id: 'order-1', qrValue: 'GN1' }, { qrValue: 'GN2' });
      expect(
        phone.capture.handleCode(code, 'camera', { type: 'order', orderId: 'order-1' }),
      ).toBeNull();
      expect(await phone.takeSounds()).toEqual(['mismatched:error']);
      expect(await phone.listAuditEntries()).toMatchObject([{ action: 'scan.mismatched' }]);
    },
  );

  it.each([
    ['GN9', ROUTE, 'unknown:error'],
    ['GN1', { type: 'order', orderId: 'order-2' }, 'reassigned:error'],
    ['GN1', { type: 'receipts', orderIds: ['order-2'] }, 'other_stop:error'],
    [PAYMENT_CODE, { type: 'order', orderId: 'order-1' }, 'payment_code:warning'],
    ['gn1', { type: 'order', orderId: 'order-1' }, 'altered:error'],
  ])('%s for %o gives %s, and no audit entry', async (code, target, expectedSound) => {
    const phone = await openCaptureHarness({ id: 'order-1', qrValue: 'GN1' });
    phone.capture.handleCode(code, 'ring', target);
    expect(await phone.takeSounds()).toEqual([expectedSound]);
    expect([phone.listDrafts(), await phone.listAuditEntries()]).toEqual([[], []]);
  });

  it('is refused while location access is denied', async () => {
    const phone = await openCaptureHarness({});
    phone.gps.access = 'denied';
    await phone.capture.location.checkAccess();
    expect(phone.scanOrder()).toBeNull();
    expect(await phone.takeSounds()).toEqual(['location_blocked:error']);
  });

  it.each([
    ['other line endings', MULTILINE_CODE, MULTILINE_CODE.replaceAll('\n', '\r\n'), 'camera'],
    ['no group separators', GS1_CODE, GS1_CODE.replaceAll('\x1d', ''), 'ring'],
    ['a QR prefix', 'GN1', ']Q1GN1', 'ring'],
    ['a GS1-128 prefix and framing characters', GS1_CODE, `\x02]C1${GS1_CODE}\t`, 'ring'],
  ])('matches with %s', async (_name, qrValue, code, scanMethod) => {
    const phone = await openCaptureHarness({ qrValue });
    phone.capture.handleCode(code, scanMethod, ROUTE);
    expect(phone.listDrafts()).toMatchObject([{ scans: [{ scannedValue: qrValue, scanMethod }] }]);
  });

  it('that the keyboard alters matches after one correction, for every user of the phone', async () => {
    const phone = await openCaptureHarness({ qrValue: '20|S001-48|' }, { qrValue: '20|S001-49|' });
    phone.capture.handleCode("+q120]s001'48]", 'ring', ROUTE);
    const { correction } = phone.capture.notices.getState().notice;
    expect(correction).toEqual({ layout: 'latinAmerica', isCapsLockOn: true });
    phone.capture.correctScanner(correction);

    await phone.restart('courier-2');
    await phone.takeSounds();
    for (const code of ["20]s001'49]", '20|S001-48|', "20]s001'47]"])
      phone.capture.handleCode(code, 'ring', ROUTE);
    expect(await phone.takeSounds()).toEqual([
      'matched:success',
      'matched:success',
      'unknown:error',
    ]);
  });
});

it('records a delivery after an incident for a supervisor to accept, and only once', async () => {
  const phone = await openCaptureHarness({});
  const [order] = phone.orders;
  await phone.capture.submitIncident(
    phone.capture.updateIncident(order, {
      reason: 'customer_absent',
      note: '',
      outcome: 'rescheduled',
      rescheduledTo: '2027-01-08',
    }),
  );
  expect(await phone.confirmProof(await phone.startProof())).toBe('saved');
  expect(phone.session.stores.orders.getState().orders).toMatchObject([
    { status: 'rescheduled', proofIssue: 'in_review' },
  ]);
  expect(phone.scanOrder()).toBeNull();
});

describe('a scan while Proof is open', () => {
  async function scanOtherReceipts() {
    const phone = await openCaptureHarness({}, {}, {});
    const draftId = await phone.startProof();
    for (const order of phone.orders.slice(1)) {
      await advanceTime(20_000);
      phone.scanOrder(order, { type: 'proof', draftId });
      phone.gps.emitReading(DOOR);
    }
    await advanceTime(60_000);
    expect(await phone.takeSounds()).toEqual(['offered:prompt', 'offered:prompt']);
    return { phone, draftId };
  }

  it('joins the proof, with the time of the scan, when the courier accepts', async () => {
    const { phone, draftId } = await scanOtherReceipts();
    phone.capture.acceptOffer();
    await phone.confirmProof(draftId);
    expect(
      phone.listPayloads('delivery').map(({ capturedAt }) => capturedAt.slice(11, 19)),
    ).toEqual(['15:00:00', '15:00:20', '15:00:40']);
    expect(await phone.listDraftRows()).toEqual([]);
  });

  it('is a stored draft of its own when the courier does not answer', async () => {
    const { phone } = await scanOtherReceipts();
    await phone.crash();
    expect(phone.listDrafts().map(({ receiverName }) => receiverName)).toEqual([
      RECEIVER.receiverName,
      '',
      '',
    ]);
  });
});

it.each([
  [
    'keeps the first scan by default',
    false,
    { lat: -12.12, capturedAt: '2027-01-07T15:00:00.000Z' },
  ],
  ['takes the new scan on request', true, { lat: -12.125, capturedAt: '2027-01-07T15:05:00.000Z' }],
])('a rescan of a filled draft %s', async (_name, isAccepted, expectedScan) => {
  const phone = await openCaptureHarness({});
  phone.capture.location.retainWatch();
  const draftId = await phone.startProof();
  await advanceTime(300_000);
  phone.gps.emitReading({ lat: -12.125 });
  expect(phone.scanOrder()).toMatchObject({ draftId });
  expect(await phone.takeSounds()).toEqual(['rescanned:warning']);
  await advanceTime(30_000);
  if (isAccepted) phone.capture.acceptOffer();
  await phone.confirmProof(draftId);
  expect(phone.listPayloads('delivery')).toMatchObject([{ ...RECEIVER, ...expectedScan }]);
});

it('gives a proof without a code the scan that succeeds later', async () => {
  const phone = await openCaptureHarness({});
  const { draftId } = phone.capture.startUnscannedProof(phone.orders[0]);
  phone.capture.updateProof(draftId, RECEIVER);
  phone.scanOrder(undefined, { type: 'proof', draftId });
  phone.gps.emitReading(DOOR);
  await phone.confirmProof(draftId);
  expect(phone.listPayloads('delivery')).toMatchObject([{ ...RECEIVER, scanMethod: 'ring' }]);
});
