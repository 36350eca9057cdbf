import { addCalendarDays } from '@constancia/domain';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { drafts } from '../storage/schema';
import { createDeliveryInput, createIncidentInput, createOrderFixture } from '../testing/fixtures';
import { createNodePlatform } from '../testing/nodePlatform';
import { openOfflineSession } from '../testing/openOfflineSession';
import { listOrderVisits } from '../visits/visitQueries';

const [first, second] = [createOrderFixture({ id: 'o1' }), createOrderFixture({ id: 'o2' })];

async function openSession(options = {}) {
  const session = await openOfflineSession({ orders: [first, second], ...options });
  onTestFinished(session.dispose);
  return session;
}

const getOrder = (session, orderId) => session.stores.orders.getState().orderById.get(orderId);
const saveDraft = (session, orderId) =>
  session.data.database.write((db) =>
    db.insert(drafts).values({ orderId, content: {}, updatedAt: '' }),
  );
const writeDrafts = async (transaction) => void (await transaction.delete(drafts));
const listDrafts = (session) => session.data.database.read((db) => db.select().from(drafts));

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

describe('confirmDelivery', () => {
  it('stores the visit, queues the record before its files, and deletes the draft', async () => {
    const session = await openSession();
    await saveDraft(session, 'o1');
    const untouchedOrder = getOrder(session, 'o2');

    await session.commands.confirmDelivery(
      [createDeliveryInput(first, { signaturePath: 's.json', photoPaths: ['p.jpg'] })],
      { writeDrafts },
    );

    expect(session.sync.listOutboxItems().map(({ kind }) => kind)).toEqual([
      'delivery',
      'photo',
      'photo',
    ]);
    expect(session.stores.syncStatus.getState().pendingCount).toBe(1);
    expect(session.stores.orders.getState().orderByQrValue.get(first.qrValue)).toMatchObject({
      status: 'delivered',
      isUnsent: true,
      statusHistory: [{ status: 'en_route' }, { status: 'delivered' }],
    });
    expect(getOrder(session, 'o2')).toBe(untouchedOrder);
    expect(await listDrafts(session)).toEqual([]);
  });

  it('stores one delivery when Confirm is tapped twice', async () => {
    const session = await openSession();
    const delivery = createDeliveryInput(first);
    await Promise.all([
      session.commands.confirmDelivery([delivery]),
      session.commands.confirmDelivery([delivery]),
    ]);
    expect(session.sync.listOutboxItems()).toHaveLength(1);
  });

  it('stores nothing and keeps the drafts when one of several deliveries is invalid', async () => {
    const session = await openSession();
    await saveDraft(session, 'o1');
    const deliveries = [createDeliveryInput(first), createDeliveryInput(second, { lat: 200 })];

    await expect(session.commands.confirmDelivery(deliveries, { writeDrafts })).rejects.toThrow();

    expect(session.sync.listOutboxItems()).toEqual([]);
    expect(getOrder(session, 'o1').status).toBe('pending');
    expect(await session.data.database.read((db) => listOrderVisits(db, 'o1'))).toEqual([]);
    expect(await listDrafts(session)).toHaveLength(1);
  });

  it('reports success when a subscriber throws after the commit', async () => {
    const session = await openSession();
    vi.spyOn(console, 'error').mockImplementation(() => {});
    session.stores.orders.subscribe(() => {
      throw new Error('Render failed');
    });
    await session.commands.confirmDelivery([createDeliveryInput(first)]);
    expect(session.sync.listOutboxItems()).toHaveLength(1);
  });

  it('marks a distant delivery for review before the server has seen it', async () => {
    const session = await openSession();
    await session.commands.confirmDelivery([createDeliveryInput(first, { lat: -12.2 })]);
    expect(await session.data.database.read((db) => listOrderVisits(db, 'o1'))).toMatchObject([
      { outOfZone: true, reviewState: 'pending' },
    ]);
  });

  it('survives a restart, also when the session is disposed during the write', async () => {
    const platform = createNodePlatform();
    const session = await openSession({ platform });
    await Promise.all([
      session.commands.confirmDelivery([createDeliveryInput(first)]),
      session.dispose(),
    ]);

    const restarted = await openSession({ platform, orders: [] });
    expect(getOrder(restarted, 'o1')).toMatchObject({ status: 'delivered', isUnsent: true });
  });
});

describe('startRoute', () => {
  it('queues one status change when tapped twice', async () => {
    const session = await openSession();
    await Promise.all([session.commands.startRoute('o1'), session.commands.startRoute('o1')]);
    expect(session.sync.listOutboxItems()).toMatchObject([{ payload: { version: 1 } }]);
    expect(getOrder(session, 'o1')).toMatchObject({ status: 'en_route', version: 1 });
  });
});

describe('reportIncident', () => {
  async function rescheduleInTheEvening(platform = createNodePlatform()) {
    // 19:30 in Lima, which is already the next day in UTC.
    vi.useFakeTimers({ now: new Date('2027-01-08T00:30:00Z') });
    const session = await openSession({ platform });
    const today = session.stores.businessDate.getState();
    expect(today).toBe('2027-01-07');
    const rescheduledTo = addCalendarDays(today, 1);
    await session.commands.reportIncident(
      createIncidentInput(first, { outcome: 'rescheduled', rescheduledTo }),
    );
    return session;
  }

  it('returns the order to pending at midnight on a phone that stays open and offline', async () => {
    const session = await rescheduleInTheEvening();
    await vi.advanceTimersByTimeAsync(270 * 60_000 - 1);
    expect(getOrder(session, 'o1').status).toBe('rescheduled');
    await vi.advanceTimersByTimeAsync(1);
    expect(getOrder(session, 'o1').status).toBe('pending');
  });

  it('applies the new date on foregrounding after timers were suspended', async () => {
    const platform = createNodePlatform();
    const session = await rescheduleInTheEvening(platform);
    vi.setSystemTime('2027-01-08T13:00:00Z');
    platform.setForeground(true);
    expect(getOrder(session, 'o1').status).toBe('pending');
  });
});
