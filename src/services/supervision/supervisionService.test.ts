import { describe, expect, it, onTestFinished } from 'vitest';
import { createOrderFixture, createProfileFixture } from '../testing/fixtures';
import { createNodePlatform } from '../testing/nodePlatform';
import { openOfflineSession } from '../testing/openOfflineSession';
import { ACKNOWLEDGED_WRITES_KEY, listOverlayWrites } from './acknowledgedWrites';
import { MAX_COMMENT_DRAFT_COUNT } from './supervisorDrafts';

const order = createOrderFixture();
const listVisitIds = (length) =>
  Array.from({ length }, (_, index) => `visit-${String(index).padStart(16, '0')}`);
const [visitId] = listVisitIds(1);

async function openSession(platform = createNodePlatform(), id = 'supervisor-1') {
  const profile = createProfileFixture({ id, role: 'supervisor' });
  const session = await openOfflineSession({ platform, profile });
  onTestFinished(() => session.dispose());
  // Database operations run in order, so the drafts have loaded after this one.
  await session.data.database.read(async () => {});
  return session;
}

const listPayloads = ({ sync }) => sync.listOutboxItems().map(({ payload }) => payload);

describe('commands', () => {
  it('rejects and reopens in one write', async () => {
    const session = await openSession();
    const decision = { decision: 'rejected', comment: 'Wrong door', reopen: true };
    const item = { order, visit: { id: visitId, reviewState: 'pending' } };
    const [id] = await session.supervision.decideVisit(item, decision);
    expect(listPayloads(session)).toEqual([{ id, visitId, ...decision }]);
  });

  it('names the decision that it replaces, and requires a comment for it', async () => {
    const session = await openSession();
    const item = { order, visit: { id: visitId, reviewState: 'rejected' } };
    await expect(session.supervision.decideVisit(item, { decision: 'accepted' })).rejects.toThrow(
      'replacedDecision',
    );
    await session.supervision.decideVisit(item, { decision: 'accepted', comment: 'Confirmed' });
    expect(listPayloads(session)).toMatchObject([{ replacedDecision: 'rejected' }]);
  });

  it('decides 2,290 visits in three writes', async () => {
    const session = await openSession();
    const visitIds = listVisitIds(2290);
    await session.supervision.decideVisits(visitIds, { decision: 'accepted' });
    const chunks = listPayloads(session).map((payload) => payload.visitIds);
    expect(chunks.map(({ length }) => length)).toEqual([1000, 1000, 290]);
    expect(chunks.flat()).toEqual(visitIds);
  });

  it('moves orders in one write for each courier, expecting the one that it saw', async () => {
    const session = await openSession();
    await session.supervision.reassignOrder(order, 'luis');
    await session.supervision.moveOrders('ana', [
      { courier: { id: 'luis' }, stops: [{ id: 'o1' }, { id: 'o2' }] },
      { courier: { id: 'carla' }, stops: [{ id: 'o3' }] },
    ]);
    expect(listPayloads(session)).toMatchObject([
      { courierId: 'luis', expectedCourierId: order.courierId },
      { courierId: 'luis', expectedCourierId: 'ana', orderIds: ['o1', 'o2'] },
      { courierId: 'carla', expectedCourierId: 'ana', orderIds: ['o3'] },
    ]);
  });
});

it('overlays an applied write on older results only, also after a lock, and no refused or discarded one', async () => {
  const platform = createNodePlatform();
  const { data, dispose, supervision } = await openSession(platform);
  const earlierTimeMs = Date.now();
  const sentIds = await supervision.reassignOrder(order, 'luis');
  const refusedIds = await supervision.changePriority(order, 'high');
  const partialIds = await supervision.changePriorities(['o1', 'o2'], 'low');
  const discardedIds = await supervision.reopenOrder(order);
  const queuedIds = await supervision.changePriority(order, 'low');
  const skippedRecords = [{ id: 'o2', receiptNumber: 'R-2', cause: 'invalid_transition' }];
  await data.database.write(async (transaction) => {
    await data.outbox.updateItems(transaction, sentIds, { state: 'sent' });
    await data.outbox.updateItems(transaction, refusedIds, { state: 'superseded' });
    await data.outbox.updateItems(transaction, partialIds, { state: 'superseded', skippedRecords });
  });
  await data.database.write((transaction) =>
    data.outbox.updateItems(transaction, [...refusedIds, ...discardedIds], { state: 'dismissed' }),
  );
  await dispose();

  const { queryClient, sync } = await openSession(platform);
  const listOverlayIds = (updatedAtMs) =>
    listOverlayWrites(
      queryClient.getQueryData(ACKNOWLEDGED_WRITES_KEY),
      sync.listOutboxItems(),
      updatedAtMs,
    ).map(({ id }) => id);
  expect(listOverlayIds(earlierTimeMs)).toEqual([...sentIds, ...partialIds, ...queuedIds]);
  expect(listOverlayIds(Date.now() + 1)).toEqual(queuedIds);
});

it("drops cached results when the supervisor's zones change", async () => {
  const { queryClient, stores } = await openSession();
  queryClient.setQueryData(['team'], ['ana']);
  stores.profile.setState({ name: 'Sofía Vargas' });
  expect(queryClient.getQueryData(['team'])).toEqual(['ana']);
  stores.profile.setState({ zoneIds: ['zone-2'] });
  expect(queryClient.getQueryData(['team'])).toBeUndefined();
});

describe('drafts', () => {
  it('keeps them through a lock, for their author only', async () => {
    const platform = createNodePlatform();
    const alert = { recipient: { kind: 'zone', id: 'zone-1' }, message: 'Av. Arenales is' };
    const firstSession = await openSession(platform);
    firstSession.supervision.drafts.saveAlert(alert);
    firstSession.supervision.drafts.saveComment('v1', 'The photo shows');
    await firstSession.dispose();

    const otherSession = await openSession(platform, 'supervisor-2');
    expect(otherSession.supervision.drafts.store.getState()).toEqual({ alert: null, comments: [] });
    const { drafts } = (await openSession(platform)).supervision;
    expect(drafts.store.getState().alert).toEqual(alert);
    expect(drafts.getComment('v1')).toBe('The photo shows');
  });

  it('deletes blank drafts and the oldest comments', async () => {
    const { drafts } = (await openSession()).supervision;
    for (let index = 0; index <= MAX_COMMENT_DRAFT_COUNT; index++) {
      drafts.saveComment(`v${index}`, 'Text');
    }
    drafts.saveComment('v2', ' ');
    drafts.saveAlert({ recipient: { kind: 'courier', id: 'ana' }, message: ' ' });
    expect(['v0', 'v1', 'v2'].map(drafts.getComment)).toEqual(['', 'Text', '']);
    expect(drafts.store.getState().alert).toBeNull();
  });
});
