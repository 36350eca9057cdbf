import { profileSchema } from '@constancia/domain';
import { createSessionFixture, type FixtureServer } from '../../../server/src/testing/fixtures';
import { createTestPhone, type Credentials } from '../../../src/services/testing/testPhone';

export async function signInUser(server: FixtureServer, userId: string): Promise<Credentials> {
  const { token, api } = await createSessionFixture(server, userId);
  return { token, profile: profileSchema.parse((await api.get('/me')).body) };
}

/** Returns a phone that has signed in to the real server and completed its first sync. */
export async function startSyncedPhone(server: FixtureServer, userId: string) {
  const phone = await createTestPhone(() => server.url);
  await phone.openSession(await signInUser(server, userId));
  await phone.waitUntilIdle();
  return phone;
}
