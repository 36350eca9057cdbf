import { eq } from 'drizzle-orm';
import { createSession } from '../../server/src/auth/sessions';
import { createDatabase } from '../../server/src/database/client';
import { users } from '../../server/src/database/schema/organization';
import { prepareDatabase } from './development-database';
import { runScript } from '../../scripts/run-script';
import { readDevSettings } from './settings';

const MAX_LISTED_USER_COUNT = 20;

await runScript(async () => {
  const [userId = ''] = process.argv.slice(2);
  const settings = readDevSettings(process.env);
  await prepareDatabase(settings);
  const database = createDatabase(settings.databaseUrl);
  try {
    if ((await database.$count(users, eq(users.id, userId))) === 0) {
      const rows = await database
        .select()
        .from(users)
        .orderBy(users.id)
        .limit(MAX_LISTED_USER_COUNT);
      throw new Error(
        `No user has userId=${userId}. Usage: npm run dev:token -- <userId>, such as ${rows.map(({ id }) => id).join(', ')}.`,
      );
    }
    const { token } = await createSession(database, { userId, deviceId: null, now: new Date() });
    console.log(token);
  } finally {
    await database.$client.end();
  }
});
