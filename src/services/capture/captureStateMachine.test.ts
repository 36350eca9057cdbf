import { MAX_FIX_AGE_MS } from '@constancia/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { findProofDraft, listDraftOrderIds } from './draft';
import { SOUND_BY_NOTICE_TYPE } from './scanNotices';
import {
  advanceTime,
  DOOR,
  openCaptureHarness,
  RECEIVER,
  registerCaptureHooks,
} from './testing/captureHarness';

registerCaptureHooks();

const ORDERS = [
  ...Array(8).fill({ unattendedAllowed: true }),
  {},
  { highValue: true },
  { status: 'rejected' },
];
const READING_BY_GPS_STATE = {
  good: DOOR,
  weak: { ...DOOR, accuracyM: 90 },
  distant: { lat: -12.2 },
  none: null,
  off: null,
};

const index = fc.nat(ORDERS.length - 1);
const createAction = (weight, name, ...parameters) => ({
  weight,
  arbitrary: fc.tuple(fc.constant(name), ...parameters),
});
const actionArbitrary = fc.oneof(
  createAction(10, 'scanOrder', index),
  createAction(2, 'scanAndCrash', index, fc.nat(150)),
  createAction(3, 'undoScan', fc.nat(1)),
  createAction(3, 'setGps', fc.constantFrom(...Object.keys(READING_BY_GPS_STATE))),
  createAction(3, 'passTime', fc.constantFrom(1000, 4000, 11_000, 16_000, 120_000)),
  createAction(1, 'setMethod', fc.constantFrom(null, 'under_door')),
  createAction(2, 'openDraft', index, fc.constantFrom('proof', 'receipts')),
  createAction(4, 'closeForm'),
  createAction(1, 'acceptOffer'),
  createAction(2, 'confirmProof'),
  createAction(1, 'discardDraft'),
  createAction(2, 'endSession', fc.constantFrom('restart', 'crash')),
);

/** Drives a phone, and tracks from the courier's side which scans must still exist. */
function createCourier(phone, counts) {
  /** The times of each order's scans that the courier heard and has not withdrawn. */
  const scanTimesByOrderId = new Map();
  let target = { type: 'route' };
  let gpsState = 'good';
  let undoCount = 0;

  const incrementCount = (name) => (counts[name] = (counts[name] ?? 0) + 1);
  const emitReading = () =>
    READING_BY_GPS_STATE[gpsState] && phone.gps.emitReading(READING_BY_GPS_STATE[gpsState]);
  const listRecords = (orderId) => [
    ...phone.listPayloads('delivery').filter((delivery) => delivery.orderId === orderId),
    ...phone.listDrafts().flatMap(({ scans }) => scans.filter(({ order }) => order.id === orderId)),
  ];
  const recordScanTime = ({ id }) =>
    scanTimesByOrderId.set(id, [...(scanTimesByOrderId.get(id) ?? []), new Date().toISOString()]);

  function closeForm() {
    if (target.draftId) phone.capture.dismissOffer(target.draftId);
    target = { type: 'route' };
  }

  async function endSession(methodName) {
    await phone[methodName]();
    closeForm();
    phone.capture.setUnattendedMethod('mailbox');
  }

  const actions = {
    closeForm,
    endSession,
    async scanOrder(orderIndex) {
      const order = phone.orders[orderIndex];
      const isContinuous = target.type === 'route' && phone.capture.run.getState().unattendedMethod;
      const proof = phone.scanOrder(order, target);
      if (proof) target = { type: 'proof', draftId: proof.draftId };
      recordScanTime(order);
      await advanceTime(0);

      const notices = phone.announcements.filter((notice) => notice.order?.id === order.id);
      expect(notices).toHaveLength(1);
      incrementCount(notices[0].type);
      if (isContinuous && SOUND_BY_NOTICE_TYPE[notices[0].type] === 'success') {
        const draft = findProofDraft(phone.listDrafts(), order.id);
        if (draft) expect(draft).toMatchObject({ isAutomatic: true, scans: [{ fix: DOOR }] });
        else expect(listRecords(order.id)).toMatchObject([DOOR]);
      }
    },
    async scanAndCrash(orderIndex, microtaskCount) {
      const order = phone.orders[orderIndex];
      phone.scanOrder(order, target);
      for (let step = 0; step < microtaskCount; step++) await null;
      const wasReportedStored = phone.announcements.some(
        (notice) =>
          notice.order?.id === order.id && ['saved', 'locating', 'no_fix'].includes(notice.type),
      );
      await endSession('crash');
      const isStored = wasReportedStored || listRecords(order.id).length > 0;
      if (isStored) recordScanTime(order);
      incrementCount(isStored ? 'crash_after_write' : 'crash_before_write');
    },
    async undoScan(offset) {
      const entry = phone.capture.run.getState().entries.at(-1 - offset);
      if (!entry || entry.state === 'undone') return;
      const isUndone = await phone.capture.undoScan(entry.scan.deliveryId);
      expect(isUndone).toBe(entry.state === 'waiting' || Date.now() < entry.holdUntilMs);
      incrementCount(isUndone ? 'undone' : 'undo_refused');
      if (!isUndone) return;
      undoCount++;
      scanTimesByOrderId.delete(entry.scan.order.id);
    },
    setGps(state) {
      gpsState = state;
      phone.gps.access = state === 'off' ? 'services_disabled' : 'granted';
    },
    passTime: advanceTime,
    setMethod: (method) => phone.capture.setUnattendedMethod(method),
    openDraft(draftIndex, type) {
      const draft = phone.listDrafts()[draftIndex % phone.listDrafts().length];
      if (!draft) return;
      closeForm();
      phone.capture.stopAutomaticSave(draft.scans[0].order.id);
      target = { type, draftId: draft.id };
    },
    acceptOffer: () => phone.capture.acceptOffer(),
    async confirmProof() {
      if (!target.draftId) return;
      phone.capture.updateProof(target.draftId, { ...RECEIVER, handoverMethod: 'in_person' });
      if ((await phone.confirmProof(target.draftId)) !== 'saved') return;
      incrementCount('confirmed');
      closeForm();
    },
    async discardDraft() {
      const draft = phone.listDrafts().find(({ id }) => id === target.draftId);
      if (!draft) return;
      await phone.capture.discardDraft(draft.id);
      for (const orderId of listDraftOrderIds(draft)) scanTimesByOrderId.delete(orderId);
      closeForm();
    },
  };

  async function checkInvariants() {
    for (const { id } of phone.orders) {
      const records = listRecords(id);
      expect(records).toHaveLength(scanTimesByOrderId.has(id) ? 1 : 0);
      for (const { capturedAt } of records)
        expect(scanTimesByOrderId.get(id)).toContain(capturedAt);
    }
    for (const { capturedAt, locationCapturedAt } of phone.listPayloads('delivery')) {
      expect(Date.parse(capturedAt) - Date.parse(locationCapturedAt)).toBeLessThanOrEqual(
        MAX_FIX_AGE_MS,
      );
    }
    const auditEntries = await phone.listAuditEntries();
    expect(auditEntries.filter(({ action }) => action === 'scan.undone')).toHaveLength(undoCount);
  }

  return async function runAction([name, ...parameters]) {
    emitReading();
    await phone.takeSounds();
    await actions[name](...parameters);
    await advanceTime(0);
    await checkInvariants();
  };
}

it(
  'ends every matched scan as exactly one delivery, one listed draft or one explicit undo',
  { timeout: 120_000 },
  async () => {
    const counts = {};
    const finalActions = [
      ['setGps', 'good'],
      ['passTime', 4000],
      ['endSession', 'crash'],
    ];
    await fc.assert(
      fc.asyncProperty(
        fc.array(actionArbitrary, { maxLength: 60, size: 'max' }),
        async (actions) => {
          const phone = await openCaptureHarness(...ORDERS);
          const runAction = createCourier(phone, counts);
          for (const action of [['setMethod', 'mailbox'], ...actions, ...finalActions])
            await runAction(action);
          expect(phone.listDrafts().filter(({ isAutomatic }) => isAutomatic)).toEqual([]);
          await phone.session.dispose();
        },
      ),
      { seed: 20, numRuns: 40 },
    );
    expect(Object.keys(counts)).toEqual(
      expect.arrayContaining([
        'saved',
        'locating',
        'no_fix',
        'offered',
        'added',
        'rescanned',
        'confirmed',
        'undone',
        'undo_refused',
        'crash_before_write',
        'crash_after_write',
      ]),
    );
  },
);
