import { afterAll, beforeAll, beforeEach } from 'vitest';
import { createTeamFixture, type TeamFixture } from './fixtures';
import { bindQueryRows } from './query-rows';
import { startTestServer, type TestServer } from './test-server';

/** 10:00 in Lima. */
export const SUITE_TIME = '2027-01-07T15:00:00.000Z';

/**
 * Gives a test file one server, and each test a team of its own and a clock set to `time`. Pass null
 * for the system's clock wherever a phone or another server, which use that one, takes part.
 */
export function setUpServerSuite(
  environment?: Record<string, string>,
  { time = SUITE_TIME }: { time?: string | null } = {},
) {
  const server = {} as TestServer;
  const team = {} as TeamFixture;
  beforeAll(async () => void Object.assign(server, await startTestServer(environment)));
  beforeEach(async () => {
    server.setTime(time);
    Object.assign(team, await createTeamFixture(server));
  });
  afterAll(() => server.stop?.());
  return { server, team, queryRows: bindQueryRows(() => server.database) };
}
