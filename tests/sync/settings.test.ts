import { describe, expect, it } from 'vitest';
import { forwardUnchanged } from '../../src/services/testing/faultProxy';
import { COURIER, startScenario } from './testing/in-memory-scenario';

const getSettings = (phone) => phone.session.stores.settings.getState();

describe('settings', () => {
  it('keeps a language chosen offline across a restart, and sends it when online', async () => {
    const { phone, server } = await startScenario();
    phone.setOnline(false);
    await phone.session.settings.updateSettings({ language: 'es', scannerMode: 'ring' });
    await phone.openSession();
    expect(getSettings(phone)).toMatchObject({ language: 'es', scannerMode: 'ring' });

    phone.setOnline(true);
    await phone.waitUntilIdle();
    expect(server.users.get('courier-1').language).toBe('es');
  });

  it('follows a profile that was changed on another phone', async () => {
    const { phone, server } = await startScenario();
    await phone.session.settings.updateSettings({ language: 'es' });
    await phone.session.sync.syncNow();
    server.users.set('courier-1', { ...COURIER.profile, language: 'en', biometricEnabled: true });
    await phone.session.sync.syncNow();
    expect(getSettings(phone)).toMatchObject({ language: 'en', biometricEnabled: true });
  });

  it('keeps a change that is made while the previous one is in flight', async () => {
    const { phone, network, server, holdResponses } = await startScenario();
    const { waitUntilHeld, releaseResponses } = holdResponses('PATCH /me');
    await phone.session.settings.updateSettings({ language: 'es' });
    await waitUntilHeld();
    await phone.session.settings.updateSettings({ language: 'en' });
    network.interceptor = forwardUnchanged;
    releaseResponses();
    await phone.session.sync.syncNow();
    expect(getSettings(phone).language).toBe('en');
    expect(server.users.get('courier-1').language).toBe('en');
  });

  it("audits a setting, but not the list's sort", async () => {
    const { phone, server } = await startScenario();
    await phone.session.settings.updateSettings({ orderSort: 'priority' });
    await phone.session.settings.updateSettings({ soundEnabled: false });
    await phone.session.sync.syncNow();
    expect([...server.auditEntries.values()]).toMatchObject([{ action: 'settings.changed' }]);
  });

  it.each([
    ['{"theme":"sepia","scannerMode":"ring"}', 'ring'],
    ['{"theme', 'camera'],
  ])('replaces only what is invalid in %s', async (storedJson, scannerMode) => {
    const { phone } = await startScenario();
    await phone.platform.keyValueStorage.setItem('user-courier-1/settings', storedJson);
    await phone.openSession();
    expect(getSettings(phone)).toMatchObject({ theme: 'system', scannerMode });
  });
});
