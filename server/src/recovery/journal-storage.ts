import { BACKUP_DISABLED, type Config } from '../config';
import { createStorage } from '../storage/create-storage';
import type { ListableStorage } from '../storage/object-storage';

/** New database connections wait for the journal after a restart of PostgreSQL. */
const JOURNAL_TIMEOUT_MS = 3000;

/** The recovery journal holds, outside the database, the few facts that a rollback must not undo. */
export function createJournalStorage({
  BACKUP_URL,
  EVIDENCE_URL,
}: Pick<Config, 'BACKUP_URL' | 'EVIDENCE_URL'>): ListableStorage {
  const url = BACKUP_URL === BACKUP_DISABLED ? EVIDENCE_URL : BACKUP_URL;
  return createStorage(url, JOURNAL_TIMEOUT_MS);
}
