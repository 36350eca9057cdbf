import { createTextSchema } from '@constancia/domain';
import { Option, type Command } from 'commander';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { recordAudit, type AuditEvent } from '../audit/record-audit';
import { createApiKey } from '../auth/sessions';
import { revokeUserTokens } from '../auth/upload-tokens';
import { runTransaction, type QueryExecutor } from '../database/client';
import { apiKeys } from '../database/schema/auth';
import { users } from '../database/schema/organization';
import { runWithDatabase } from './connection';

const MAX_KEY_NAME_LENGTH = 100;

function runAuditedWrite<Result>(
  auditEvent: Omit<AuditEvent, 'at'>,
  write: (transaction: QueryExecutor, now: Date) => Promise<Result>,
): Promise<Result> {
  return runWithDatabase((database) =>
    runTransaction(database, async (transaction) => {
      const now = new Date();
      await recordAudit(transaction, null, { ...auditEvent, at: now });
      return write(transaction, now);
    }),
  );
}

function buildActiveKeyCondition(name: string): SQL | undefined {
  return and(eq(apiKeys.name, name), isNull(apiKeys.revokedAt));
}

async function printNewApiKey(name: string, { scope }: { scope: 'read' | 'write' }): Promise<void> {
  if (!createTextSchema(1, MAX_KEY_NAME_LENGTH).safeParse(name).success) {
    throw new Error(`Expected a name of 1 to ${MAX_KEY_NAME_LENGTH} characters`);
  }
  const auditEvent = { action: 'api_key.created', entityId: name, details: { scope } };
  const apiKey = await runAuditedWrite(auditEvent, async (transaction, now) => {
    if (await transaction.$count(apiKeys, buildActiveKeyCondition(name))) {
      throw new Error(`An active API key has name=${name}. Revoke it, or choose another name.`);
    }
    return createApiKey(transaction, name, now, { readOnly: scope === 'read' });
  });
  console.log(apiKey);
}

async function printApiKeys(): Promise<void> {
  const { name, createdAt, revokedAt } = apiKeys;
  const scope = sql`case when ${apiKeys.readOnly} then 'read' else 'write' end`;
  console.table(
    await runWithDatabase((database) =>
      database.select({ name, scope, createdAt, revokedAt }).from(apiKeys).orderBy(createdAt),
    ),
  );
}

async function revokeApiKey(name: string): Promise<void> {
  await runAuditedWrite({ action: 'api_key.revoked', entityId: name }, async (transaction, now) => {
    const { rowCount } = await transaction
      .update(apiKeys)
      .set({ revokedAt: now.toISOString() })
      .where(buildActiveKeyCondition(name));
    if (!rowCount) throw new Error(`No active API key has name=${name}`);
  });
  console.log(`Revoked the API key "${name}".`);
}

async function revokeUserSessions(
  userId: string | undefined,
  { all = false }: { all?: boolean },
): Promise<void> {
  if (all === Boolean(userId)) throw new Error('Expected either a userId or --all');
  const auditEvent = { action: 'session.revoked', entityId: userId ?? '*' };
  const sessionCount = await runAuditedWrite(auditEvent, async (transaction, now) => {
    if (userId && !(await transaction.$count(users, eq(users.id, userId)))) {
      throw new Error(`No user has id=${userId}`);
    }
    return revokeUserTokens(transaction, { userId }, now);
  });
  console.log(`Revoked sessions: ${sessionCount}`);
}

export function addAccessCommands(program: Command): void {
  program
    .command('create-api-key')
    .description('create a key for the integration API and print it; only its hash is stored')
    .argument('<name>', 'the system that will use the key, such as billing')
    .addOption(
      new Option('--scope <scope>', 'a read key changes nothing')
        .choices(['read', 'write'])
        .default('write'),
    )
    .action(printNewApiKey);
  program
    .command('list-api-keys')
    .description('print the name, scope and state of every API key')
    .action(printApiKeys);
  program
    .command('revoke-api-key')
    .description('refuse an API key from the next request on')
    .argument('<name>', 'the name given to create-api-key')
    .action(revokeApiKey);
  program
    .command('revoke-sessions')
    .description(
      "end a user's sessions and upload tokens, as after a lost phone; unsent work stays on the phone",
    )
    .argument('[userId]', "the user's id")
    .option('--all', 'end the sessions of every user')
    .action(revokeUserSessions);
}
