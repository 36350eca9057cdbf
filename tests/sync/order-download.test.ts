import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { saveOrder } from '../../dev/in-memory-server/server-state';
import { deleteSyncState, writeSyncState } from '../../src/services/storage/syncState';
import {
  dropRequest,
  dropResponse,
  forwardUnchanged,
  interceptRoute,
  respondWithProblem,
} from '../../src/services/testing/faultProxy';
import { createOrderFixture } from '../../src/services/testing/fixtures';
import { COURIER, OTHER_COURIER, startScenario } from './testing/in-memory-scenario';

const CHANGES_ROUTE = 'GET /orders/changes';

describe('downloadOrderChanges', () => {
  it('reports an interrupted first download, and resumes it after a restart', async () => {
    const { phone, network } = await startScenario({
      orderCount: 1300,
      credentials: OTHER_COURIER,
    });
    let pageCount = 0;
    network.interceptor = interceptRoute(CHANGES_ROUTE, (_request, forwardRequest) =>
      ++pageCount === 2 ? null : forwardRequest(),
    );
    await phone.openSession(COURIER);
    expect(phone.getStatus().firstDownload).toBe('loading');
    await phone.waitUntilIdle();
    expect(phone.getStatus().firstDownload).toBe('failed');
    expect(phone.listOrders()).toHaveLength(100);

    await phone.openSession();
    await phone.waitUntilIdle();
    expect(phone.getStatus().firstDownload).toBe('done');
    expect(phone.listOrders()).toHaveLength(1300);
    expect(pageCount).toBe(4);
  });

  it('replaces changed orders only, and follows a changed code and customer', async () => {
    const { phone, server } = await startScenario();
    const unchangedOrder = phone.getOrder('o2');
    const order = server.orders.get('o1');
    const customer = { ...order.customer, name: 'José Núñez' };
    saveOrder(server, { ...order, qrValue: 'REPRINTED', customer });
    server.changeLog.push('o2');
    await phone.session.sync.syncNow();

    const { orderByQrValue } = phone.session.stores.orders.getState();
    expect(orderByQrValue.get('REPRINTED').searchText).toContain('jose nunez');
    expect(orderByQrValue.has(order.qrValue)).toBe(false);
    expect(phone.getOrder('o2')).toBe(unchangedOrder);
  });

  it('replaces the lookups with each change, so that a memoized reader sees it', async () => {
    const { phone, reassignOrder } = await startScenario();
    const previousState = phone.session.stores.orders.getState();
    await reassignOrder('o1', OTHER_COURIER);
    await phone.session.sync.syncNow();

    const state = phone.session.stores.orders.getState();
    expect(state.orderById.has('o1')).toBe(false);
    expect(state.orderById).not.toBe(previousState.orderById);
    expect(state.orderByQrValue).not.toBe(previousState.orderByQrValue);
  });

  it('hides an order that left, and shows it when it returns', async () => {
    const { phone, reassignOrder } = await startScenario();
    await reassignOrder('o1', OTHER_COURIER);
    await phone.session.sync.syncNow();
    await phone.openSession();
    expect(phone.getOrder('o1')).toBeUndefined();
    expect(await phone.session.orders.findOrder('o1')).toMatchObject({ version: 1 });

    await reassignOrder('o1', COURIER);
    await phone.session.sync.syncNow();
    expect(phone.getOrder('o1')).toMatchObject({ version: 3 });
  });

  it('keeps an order delivered when a refresh arrives before its delivery is sent', async () => {
    const { phone, network, supervisorApi } = await startScenario();
    network.interceptor = interceptRoute('POST /deliveries', respondWithProblem('internal_error'));
    await phone.deliverOrder('o1');
    await supervisorApi.changePriority('o1', { id: randomUUID(), priority: 'high' });
    await phone.session.sync.syncNow();
    expect(phone.getOrder('o1')).toMatchObject({ status: 'delivered', priority: 'high' });
  });

  it.each([false, true])(
    'does not roll back to a page that was read before the upload was acknowledged, with isFirstPage=%s',
    async (isFirstPage) => {
      const { phone, network, supervisorApi, holdResponses } = await startScenario();
      await supervisorApi.changePriority('o1', { id: randomUUID(), priority: 'high' });
      if (isFirstPage)
        await phone.session.data.database.write((db) => deleteSyncState(db, 'changesCursor'));
      const { waitUntilHeld, releaseResponses } = holdResponses(CHANGES_ROUTE);
      phone.platform.setForeground(true);
      await waitUntilHeld();
      await phone.deliverOrder('o1');
      await phone.waitUntilUploaded();

      releaseResponses();
      await waitUntilHeld();
      expect(phone.getOrder('o1')).toMatchObject({ status: 'delivered', version: 2 });

      network.interceptor = forwardUnchanged;
      releaseResponses();
      await phone.session.sync.syncNow();
      expect(phone.getOrder('o1')).toMatchObject({ status: 'delivered', priority: 'high' });
    },
  );

  it('does not repeat timeline entries of a queued visit that the server has applied', async () => {
    const { phone, network } = await startScenario();
    network.interceptor = dropResponse;
    await phone.deliverOrder('o1');
    await phone.waitUntilIdle();
    network.interceptor = interceptRoute('POST /deliveries', dropRequest);
    await phone.session.sync.syncNow();
    expect(phone.getOrder('o1')).toMatchObject({
      version: 2,
      isUnsent: true,
      statusHistory: [{ status: 'en_route' }, { status: 'delivered' }],
    });
  });

  it('starts again when the server cannot read the cursor', async () => {
    const { phone, server } = await startScenario();
    await phone.session.data.database.write((db) =>
      writeSyncState(db, 'changesCursor', 'unreadable'),
    );
    server.orders.delete('o2');
    saveOrder(server, createOrderFixture({ id: 'o3' }));
    await phone.session.sync.syncNow();
    expect(phone.listOrders().map(({ id }) => id)).toEqual(['o1', 'o3']);
  });
});
