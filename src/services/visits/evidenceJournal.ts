import { and, eq, not, notBetween, sql } from 'drizzle-orm';
import type { EvidenceFiles } from '../../platform/storage';
import { matchAnyValue } from '../storage/batchStatements';
import type { LocalDatabase, Queryable } from '../storage/localDatabase';
import { evidenceJournal } from '../storage/schema';
import { logFailure, runBestEffort } from '../tasks/failureLog';

/** A wide margin over the minute or so within which the operating system writes a file to disk. */
const ENTRY_RETENTION_MS = 10 * 60_000;

/** Has a file's content, or the path of the file of which it is a copy. */
export type JournalEntry = Omit<typeof evidenceJournal.$inferInsert, 'writtenAtMs'>;

/**
 * expo-file-system cannot force a file to disk, and SQLite can. Each recently written evidence file
 * therefore has an entry in the database, from which it is restored after a power loss.
 */
export class EvidenceJournal {
  /** Files whose restoration failed. Their entries do not expire in this session. */
  private readonly damagedPaths: string[] = [];
  private lastExpiryCheckAtMs = 0;

  constructor(
    private readonly database: LocalDatabase,
    private readonly files: EvidenceFiles,
  ) {}

  /** Also deletes the expired entries, once per retention period, to keep `restoreFiles` short. */
  async storeEntries(db: Queryable, entries: JournalEntry[]): Promise<void> {
    const nowMs = Date.now();
    if (entries.length > 0) {
      await db
        .insert(evidenceJournal)
        .values(entries.map((entry) => ({ ...entry, writtenAtMs: nowMs })))
        .onConflictDoUpdate({
          target: evidenceJournal.path,
          set: {
            writtenAtMs: nowMs,
            sourcePath: sql`excluded.source_path`,
            contentBase64: sql`excluded.content_base64`,
          },
        });
    }
    if (Math.abs(nowMs - this.lastExpiryCheckAtMs) < ENTRY_RETENTION_MS) return;
    this.lastExpiryCheckAtMs = nowMs;
    const isExpired = notBetween(
      evidenceJournal.writtenAtMs,
      nowMs - ENTRY_RETENTION_MS,
      nowMs + ENTRY_RETENTION_MS,
    );
    await db
      .delete(evidenceJournal)
      .where(and(isExpired, not(matchAnyValue(evidenceJournal.path, this.damagedPaths))));
  }

  async recordFile(path: string): Promise<void> {
    const contentBase64 = await this.files.readBase64(path);
    await this.database.write((db) => this.storeEntries(db, [{ path, contentBase64 }]));
  }

  /** Deletes the entry first, so that the file cannot be restored. */
  async deleteFile(path: string): Promise<void> {
    await this.database.write((db) =>
      db.delete(evidenceJournal).where(eq(evidenceJournal.path, path)),
    );
    await this.files.deleteFile(path);
  }

  /** Rewrites each file that differs from its entry. Call before any file is read or uploaded. */
  async restoreFiles(): Promise<void> {
    const entries = await this.database.read((db) => db.select().from(evidenceJournal));
    if (entries.length === 0) return;
    const contentByPath = new Map(entries.map((entry) => [entry.path, entry.contentBase64]));
    const restoredEntries: JournalEntry[] = [];
    for (const entry of entries) {
      const { path } = entry;
      const sourcePath = entry.sourcePath ?? path;
      try {
        // A source without an entry is old enough to be on disk.
        const expectedContent =
          contentByPath.get(sourcePath) ?? (await this.files.readBase64(sourcePath));
        const actualContent = await this.files.readBase64(path).catch(() => null);
        if (actualContent === expectedContent) continue;
        await this.files.writeBase64(path, expectedContent);
        restoredEntries.push(entry);
      } catch (error) {
        logFailure(`restoreFiles with path=${path}`, error);
        this.damagedPaths.push(path);
      }
    }
    await runBestEffort(
      'storeEntries',
      this.database.write((db) => this.storeEntries(db, restoredEntries)),
    );
  }
}
