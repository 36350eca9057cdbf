import { entityIdSchema } from '@constancia/domain';
import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { forwardUnchanged, respondWithProblem } from '../../src/services/testing/faultProxy';
import { COURIER, OTHER_COURIER, startScenario, SUPERVISOR } from './testing/in-memory-scenario';
import { getStorageName } from '../../src/services/storage/storageName';

describe('createUserSession', () => {
  it('signs out once and keeps the outbox when several requests return 401 together', async () => {
    const { phone, network } = await startScenario();
    phone.setOnline(false);
    await phone.deliverOrder('o1');
    await phone.deliverOrder('o2');
    network.interceptor = respondWithProblem('unauthenticated');
    phone.setOnline(true);
    await phone.waitUntilIdle();

    expect(phone.unauthorizedCount).toBe(1);
    expect(phone.listItems()).toMatchObject([{ attempts: 0 }, { attempts: 0 }]);
  });

  it("ignores the previous user's response, even a 401, after a new sign-in", async () => {
    const { phone, network, server, holdResponses } = await startScenario();
    const { waitUntilHeld, releaseResponses } = holdResponses('GET /me');
    server.users.delete('courier-1');
    const staleRequest = phone.session.api.getProfile().catch((error) => error);
    await waitUntilHeld();

    network.interceptor = forwardUnchanged;
    await phone.openSession(OTHER_COURIER);
    releaseResponses();
    await phone.waitUntilIdle();

    expect(await staleRequest).toMatchObject({ kind: 'cancelled' });
    expect(phone.unauthorizedCount).toBe(0);
  });

  it('lets no request, row, file or setting cross over when a user locks mid-upload', async () => {
    const { phone, network, server, holdResponses } = await startScenario();
    await phone.session.settings.updateSettings({ theme: 'dark' });
    const { waitUntilHeld, releaseResponses } = holdResponses('POST /deliveries');
    const { signaturePath } = await phone.deliverOrder('o1', { isSigned: true });
    await waitUntilHeld();

    network.interceptor = forwardUnchanged;
    await phone.openSession(OTHER_COURIER);
    releaseResponses();
    await phone.session.sync.syncNow();
    expect([phone.listOrders(), phone.listItems()]).toEqual([[], []]);
    expect(await phone.session.data.evidenceFiles.hasFile(signaturePath)).toBe(false);
    expect(phone.session.stores.settings.getState().theme).toBe('system');
    expect(network.countRequests('POST /photos')).toBe(0);

    await phone.openSession(COURIER);
    await phone.waitUntilUploaded();
    expect([...server.files.keys()]).toEqual([signaturePath]);
  });

  it('stores work and sends nothing without a token', async () => {
    const { phone, network, server, advanceTime } = await startScenario();
    await phone.openSession({ ...COURIER, token: null });
    network.requestedRoutes.length = 0;
    await phone.deliverOrder('o1');
    await phone.session.sync.recordAudit('session.unlocked_offline', 'courier-1');
    await phone.session.sync.syncNow();
    await advanceTime(10 * 60_000);
    await expect(phone.session.api.getProfile()).rejects.toMatchObject({ kind: 'network' });
    expect(network.requestedRoutes).toEqual([]);

    await phone.openSession(COURIER);
    await phone.waitUntilIdle();
    expect([server.visits.size, server.auditEntries.size]).toEqual([1, 1]);
  });

  it("restores a supervisor's last results, also after their refetch failed", async () => {
    const { phone } = await startScenario({ credentials: SUPERVISOR });
    const { api, queryClient } = phone.session;
    const query = { queryKey: ['team'], queryFn: () => api.listTeam() };
    const team = await queryClient.fetchQuery(query);
    queryClient.setQueryData(['local', 'photo'], 'blob:1');
    phone.setOnline(false);
    await expect(queryClient.fetchQuery(query)).rejects.toThrow();

    await phone.openSession();
    expect(phone.session.queryClient.getQueryData(['team'])).toEqual(team);
    expect(phone.session.queryClient.getQueryData(['local', 'photo'])).toBeUndefined();
  });

  it('leaves no timer behind when disposed', async () => {
    const { phone, network } = await startScenario();
    network.interceptor = respondWithProblem('internal_error');
    await phone.deliverOrder('o1');
    await phone.waitUntilIdle();
    await phone.session.dispose();
    expect(vi.getTimerCount()).toBe(0);
  });
});

describe('getStorageName', () => {
  const characters = fc.constantFrom(...'aA41_-.@|5f');
  const userIds = fc
    .oneof(
      fc.string({ unit: characters, maxLength: 3 }),
      fc.string({ unit: characters, minLength: 90, maxLength: 128, size: 'max' }),
    )
    .filter((userId) => entityIdSchema.safeParse(userId).success);

  it('gives distinct ids distinct names that every file system accepts', () => {
    const distinctIds = [...new Set(fc.sample(userIds, { seed: 1, numRuns: 3000 }))];
    const names = distinctIds.map(getStorageName);
    expect(new Set(names).size).toBe(distinctIds.length);
    expect(names.filter((name) => !/^[a-z0-9_-]{1,210}$/.test(name))).toEqual([]);
  });
});
