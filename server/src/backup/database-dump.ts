import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { computeSha256 } from '../checksum';
import type { ObjectStorage } from '../storage/object-storage';
import { writeBackupFile, type BackupFile } from './manifest';

/** Parts bound the memory in use, and need neither a temporary file nor a multipart upload. */
const DUMP_PART_BYTES = 16 * 1024 * 1024;

interface PostgresCommand {
  program: 'pg_dump' | 'pg_restore';
  options: string[];
  databaseUrl: string;
  signal?: AbortSignal;
}

async function runPostgresCommand<Result>(
  { program, options, databaseUrl, signal }: PostgresCommand,
  transferData: (child: ChildProcessWithoutNullStreams) => Promise<Result>,
): Promise<Result> {
  signal?.throwIfAborted();
  // Any local user can read a process's arguments, so the password travels in its environment.
  const password = decodeURIComponent(URL.parse(databaseUrl)?.password ?? '');
  const address = databaseUrl.replace(/^([^/]+\/\/[^:/]*):[^/]*@/, '$1@');
  const child = spawn(program, [...options, '--no-password', `--dbname=${address}`], {
    env: { ...process.env, ...(password && { PGPASSWORD: password }) },
    signal,
  });
  await once(child, 'spawn').catch((error: NodeJS.ErrnoException) => {
    throw new Error(`Cannot run ${program} (${error.code}). Install PostgreSQL's client programs.`);
  });
  const verifyExit = async (): Promise<void> => {
    const [errorOutput, [exitCode]] = await Promise.all([text(child.stderr), once(child, 'close')]);
    if (exitCode !== 0)
      throw new Error(`${program} failed with exitCode=${exitCode}: ${errorOutput}`);
  };
  try {
    const [result] = await Promise.all([transferData(child), verifyExit()]);
    return result;
  } finally {
    child.kill();
  }
}

async function* groupChunks(chunks: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  let pendingChunks: Buffer[] = [];
  let pendingByteCount = 0;
  for await (const chunk of chunks) {
    pendingChunks.push(chunk);
    pendingByteCount += chunk.length;
    if (pendingByteCount < DUMP_PART_BYTES) continue;
    yield Buffer.concat(pendingChunks);
    [pendingChunks, pendingByteCount] = [[], 0];
  }
  if (pendingByteCount > 0) yield Buffer.concat(pendingChunks);
}

export function writeDatabaseDump(
  storage: ObjectStorage,
  source: { databaseUrl: string; snapshotId: string; backupId: string; signal?: AbortSignal },
): Promise<BackupFile[]> {
  const { snapshotId, backupId } = source;
  const options = [
    '--format=custom',
    `--snapshot=${snapshotId}`,
    // The queue holds this very job, locked, and is recreated at startup.
    '--exclude-schema=graphile_worker',
    // The restore writes this row last, so that no server starts on a half-restored database.
    '--exclude-table-data=public.database_state',
  ];
  return runPostgresCommand({ program: 'pg_dump', options, ...source }, async ({ stdout }) => {
    const parts: BackupFile[] = [];
    for await (const content of groupChunks(stdout)) {
      const location = { backupId, name: 'database.dump', index: parts.length };
      parts.push(await writeBackupFile(storage, location, content));
    }
    return parts;
  });
}

/** Restores in one transaction, so that a failure leaves the database empty. */
export async function restoreDatabaseDump(
  storage: ObjectStorage,
  parts: BackupFile[],
  databaseUrl: string,
): Promise<void> {
  async function* readVerifiedParts(): AsyncGenerator<Uint8Array> {
    for (const { key, sha256 } of parts) {
      const content = await storage.readObject(key);
      if (!content || computeSha256(content) !== sha256) {
        throw new Error(`key=${key} is missing or differs from sha256=${sha256}`);
      }
      yield content;
    }
  }
  const options = ['--single-transaction', '--no-owner', '--no-privileges'];
  await runPostgresCommand({ program: 'pg_restore', options, databaseUrl }, ({ stdin }) =>
    pipeline(readVerifiedParts, stdin).catch((error: NodeJS.ErrnoException) => {
      // pg_restore closed its input, and its exit code and message say why.
      if (error.code !== 'EPIPE' && error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
    }),
  );
}
