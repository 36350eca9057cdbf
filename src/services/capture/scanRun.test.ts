import { getVisitResult } from '@constancia/domain';
import { describe, expect, it } from 'vitest';
import {
  advanceTime,
  DOOR,
  openCaptureHarness,
  registerCaptureHooks,
} from './testing/captureHarness';

registerCaptureHooks();

const WEAK_FIX = { ...DOOR, accuracyM: 80 };

async function startRun(...orderOverrides) {
  const phone = await openCaptureHarness(
    ...orderOverrides.map((overrides) => ({ unattendedAllowed: true, ...overrides })),
  );
  phone.capture.setUnattendedMethod('mailbox');
  return phone;
}

async function scanAtDoor(phone, reading = DOOR) {
  if (reading) phone.gps.emitReading(reading);
  phone.scanOrder();
  await advanceTime(0);
  return phone.capture.run.getState().entries.at(-1).scan.deliveryId;
}

const getOrder = (phone) => phone.session.stores.orders.getState().orders[0];
const getNoticeType = (phone) => phone.capture.notices.getState().notice?.type;
const listVisits = (phone) => phone.session.history.listOrderVisits(phone.orders[0].id);

describe('a continuous scan', () => {
  it('is called saved only once it is in the outbox, where a crash leaves it delayed', async () => {
    const phone = await startRun({});
    phone.gps.emitReading(DOOR);
    phone.scanOrder();
    expect([getNoticeType(phone), phone.announcements]).toEqual(['matched', []]);
    expect(await phone.takeSounds()).toEqual(['saved:success']);

    await advanceTime(4000);
    await phone.crash();
    const [item] = phone.session.sync.listOutboxItems();
    expect(item.payload).toMatchObject({ ...DOOR, handoverMethod: 'mailbox', receiverName: null });
    expect(phone.session.data.outbox.getRemainingDelayMs(item)).toBe(6000);
    expect(await phone.listDraftRows()).toEqual([]);
  });

  it('keeps the weak fix of its own door when a good one arrives later', async () => {
    const phone = await startRun({}, {}, {}, {});
    const latitudes = [-12.1201, -12.1202, -12.1203, -12.1204];
    for (const [index, lat] of latitudes.entries()) {
      phone.gps.emitReading({ ...WEAK_FIX, lat });
      phone.scanOrder(phone.orders[index]);
      await advanceTime(3000);
    }
    phone.gps.emitReading({ ...DOOR, lat: -12.1205 });
    expect(await phone.takeSounds()).toEqual(Array(4).fill('locating:success'));
    expect(phone.listPayloads('delivery').map(({ lat }) => lat)).toEqual(
      latitudes.with(3, -12.1205),
    );
  });

  it('warns at once without a fix, keeps the receiver on, and saves at the next fix as late', async () => {
    const phone = await startRun({}, {});
    for (const order of phone.orders) phone.scanOrder(order);
    expect(await phone.takeSounds()).toEqual(['no_fix:warning', 'no_fix:warning']);
    await phone.crash();
    const [watch] = phone.gps.watches;
    await advanceTime(40 * 60_000);
    expect(phone.gps.watches.has(watch)).toBe(true);

    phone.gps.emitReading(WEAK_FIX);
    await advanceTime(0);
    expect(phone.listPayloads('delivery')).toHaveLength(2);
    expect(await listVisits(phone)).toMatchObject([
      { capturedAt: '2027-01-07T15:00:00.000Z', reviewReasons: ['late_location_fix'] },
    ]);
    expect(phone.gps.watches.size).toBe(0);
  });

  it.each([
    [{ lat: -12.2 }, 'saved_out_of_zone:warning'],
    [{ lat: -12.2, accuracyM: 80 }, 'out_of_zone:warning'],
    [{ accuracyM: 400 }, 'imprecise_fix:warning'],
  ])('with the fix %o, has the one sound %s', async (reading, expectedSound) => {
    const phone = await startRun({});
    await scanAtDoor(phone, { ...DOOR, ...reading });
    await advanceTime(15_000);
    expect(await phone.takeSounds()).toEqual([expectedSound]);
    expect(await listVisits(phone)).toMatchObject([{ reviewState: 'pending' }]);
  });

  it('warns when a better fix moves it out of the zone', async () => {
    const phone = await startRun({});
    await scanAtDoor(phone, WEAK_FIX);
    phone.gps.emitReading({ lat: -12.2 });
    expect(await phone.takeSounds()).toEqual(['locating:success', 'saved_out_of_zone:warning']);
  });

  it('is kept while the GPS is turned off, which warns, and is saved once it is back on', async () => {
    const phone = await startRun({});
    phone.gps.access = 'services_disabled';
    await advanceTime(3000);
    phone.scanOrder();
    expect(await phone.takeSounds()).toEqual(['location_lost:warning', 'no_fix:warning']);
    phone.gps.access = 'granted';
    await advanceTime(3000);
    phone.gps.emitReading(DOOR);
    await advanceTime(0);
    expect([getOrder(phone).status, getNoticeType(phone)]).toEqual(['delivered', 'saved']);
  });

  it('reaches the outbox with its weak fix when the session locks', async () => {
    const phone = await startRun({});
    await scanAtDoor(phone, WEAK_FIX);
    await phone.session.dispose();
    expect(phone.listPayloads('delivery')).toMatchObject([WEAK_FIX]);
  });

  it('stops saving by itself once its form opens', async () => {
    const phone = await startRun({});
    await scanAtDoor(phone, WEAK_FIX);
    phone.capture.stopAutomaticSave(phone.orders[0].id);
    await advanceTime(15_000);
    await phone.capture.discardDraft(phone.listDrafts()[0].id);
    expect([phone.listPayloads('delivery'), phone.listDrafts()]).toEqual([[], []]);
  });

  it('has only the error sound on a full disk, and stays as a draft', async () => {
    const phone = await startRun({});
    phone.disk.isFull = true;
    phone.gps.emitReading(DOOR);
    phone.scanOrder();
    expect(await phone.takeSounds()).toEqual(['not_saved:error']);
    expect(phone.listDrafts()).toMatchObject([{ isAutomatic: false }]);
  });

  it.each([
    [{ unattendedAllowed: false }, 'in_person'],
    [{ highValue: true }, 'in_person'],
    [{ requiredProof: ['signature'] }, 'in_person'],
    [{ requiredProof: ['photo'] }, 'mailbox'],
  ])('opens Proof for an order with %o, as %s', async (overrides, handoverMethod) => {
    const phone = await startRun(overrides);
    phone.gps.emitReading(DOOR);
    const { draftId } = phone.scanOrder();
    expect(await phone.takeSounds()).toEqual(['needs_proof:warning']);
    expect(phone.listDrafts()).toMatchObject([{ id: draftId, handoverMethod, isAutomatic: false }]);
  });
});

describe('a mistake', () => {
  it.each([DOOR, WEAK_FIX, null])(
    'is undone once, with an audit entry, with the fix %o',
    async (reading) => {
      const phone = await startRun({});
      const visitId = await scanAtDoor(phone, reading);
      await advanceTime(9999);
      expect(await Promise.all([1, 2].map(() => phone.capture.undoScan(visitId)))).toEqual([
        true,
        true,
      ]);
      await phone.crash();
      expect([phone.listPayloads('delivery'), phone.listDrafts(), await listVisits(phone)]).toEqual(
        [[], [], []],
      );
      expect(await phone.listAuditEntries()).toMatchObject([
        { action: 'scan.undone', entityId: phone.orders[0].id },
      ]);
      expect(phone.scanOrder()).not.toBeNull();
    },
  );

  it('can only be reported after 10 s, which stops the delivery counting', async () => {
    const phone = await startRun({});
    const visitId = await scanAtDoor(phone);
    await advanceTime(10_000);
    expect(await phone.capture.undoScan(visitId)).toBe(false);
    await Promise.all([1, 2].map(() => phone.capture.reportMistake(visitId)));

    expect(phone.session.sync.listOutboxItems()).toMatchObject([
      { kind: 'delivery' },
      { kind: 'mistake', payload: { visitId } },
    ]);
    expect((await listVisits(phone)).map(getVisitResult)).toEqual(['in_review']);
    expect(getOrder(phone).proofIssue).toBe('in_review');
  });

  it('that is reported within 10 s is undone instead', async () => {
    const phone = await startRun({});
    expect(await phone.capture.reportMistake(await scanAtDoor(phone))).toBe('undone');
    expect(getOrder(phone).status).toBe('pending');
  });
});
