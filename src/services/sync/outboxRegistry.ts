import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Platform } from '../../platform/platform';
import { getTolerantSchema } from '../api/tolerantSchema';
import { outboxOwnerSchema, type OutboxOwner } from '../outbox/outboxOwner';
import { NO_UNSENT_WORK, type UnsentWork } from '../outbox/unsentWork';

const RECORD_SUFFIX = '/outbox';
/** Version 1.0.2 stored only a count under this key, and neither an owner nor a token. */
const LEGACY_SUFFIX = '/unsent-count';

const recordSchema = z.object({
  owner: outboxOwnerSchema.nullable(),
  /** The time of the sign-in that obtained the stored upload token. Null without a token. */
  tokenSignInTimeMs: z.number().nullable(),
  /** True once its owner has signed out, or another user has signed in. */
  isSignedOut: z.boolean(),
});
type OutboxRecord = z.infer<typeof recordSchema>;

const OWNERLESS_RECORD: OutboxRecord = { owner: null, tokenSignInTimeMs: null, isSignedOut: true };

/** All that is known of an outbox outside its owner's session. It holds no customer data. */
export interface OutboxSummary extends OutboxRecord {
  storageName: string;
  /** `work` and `draftCount` are empty until the outbox's database has been read. */
  work: UnsentWork;
  draftCount: number;
}

export function hasUploadToken(summary: OutboxSummary | undefined): boolean {
  return typeof summary?.tokenSignInTimeMs === 'number';
}

const buildTokenKey = (storageName: string): string => `upload-token.${storageName}`;

function parseRecord(json: string | null): OutboxRecord {
  try {
    return getTolerantSchema(recordSchema).parse(JSON.parse(json ?? ''));
  } catch {
    return OWNERLESS_RECORD;
  }
}

/** The outboxes on this phone that may hold unsent work, and their upload tokens. */
export class OutboxRegistry {
  readonly store = createStore<OutboxSummary[]>(() => []);

  constructor(private readonly platform: Pick<Platform, 'keyValueStorage' | 'secureStorage'>) {}

  findSummary(storageName: string): OutboxSummary | undefined {
    return this.store.getState().find((summary) => summary.storageName === storageName);
  }

  async loadRecords(): Promise<void> {
    const { keyValueStorage } = this.platform;
    const keys = await keyValueStorage.getAllKeys();
    this.store.setState([], true);
    for (const key of keys) {
      const suffix = [RECORD_SUFFIX, LEGACY_SUFFIX].find((text) => key.endsWith(text));
      if (!suffix) continue;
      const storageName = key.slice(0, -suffix.length);
      const json = await keyValueStorage.getItem(storageName + RECORD_SUFFIX);
      this.publishSummary(storageName, parseRecord(json));
    }
  }

  /** Changes the summary in memory only. */
  publishSummary(storageName: string, changes: Partial<OutboxSummary>): void {
    const summaries = this.store.getState();
    const previous = this.findSummary(storageName);
    const initial = { ...OWNERLESS_RECORD, storageName, work: NO_UNSENT_WORK, draftCount: 0 };
    const summary = { ...initial, ...previous, ...changes };
    this.store.setState(
      previous
        ? summaries.map((other) => (other === previous ? summary : other))
        : [...summaries, summary],
      true,
    );
  }

  /** Makes `owner` the one user who is not signed out. */
  async recordSignIn(storageName: string, owner: OutboxOwner): Promise<void> {
    for (const other of this.store.getState()) {
      if (other.storageName !== storageName) await this.recordSignOut(other.storageName);
    }
    const { id, name, businessTimeZone } = owner;
    await this.writeRecord(storageName, {
      owner: { id, name, businessTimeZone },
      isSignedOut: false,
    });
  }

  recordSignOut(storageName: string): Promise<void> {
    return this.writeRecord(storageName, { isSignedOut: true });
  }

  /** The iOS keychain outlives an uninstallation, so a token counts only while its record says so. */
  async readToken(storageName: string): Promise<string | null> {
    if (!hasUploadToken(this.findSummary(storageName))) return null;
    const token = await this.platform.secureStorage.getItem(buildTokenKey(storageName));
    if (!token) await this.deleteToken(storageName);
    return token;
  }

  async writeToken(storageName: string, token: string, tokenSignInTimeMs: number): Promise<void> {
    await this.platform.secureStorage.setItem(buildTokenKey(storageName), token);
    await this.writeRecord(storageName, { tokenSignInTimeMs });
  }

  async deleteToken(storageName: string): Promise<void> {
    await this.platform.secureStorage.removeItem(buildTokenKey(storageName));
    await this.writeRecord(storageName, { tokenSignInTimeMs: null });
  }

  /** The outbox's database and files stay on the phone. */
  async deleteRecord(storageName: string): Promise<void> {
    await this.platform.secureStorage.removeItem(buildTokenKey(storageName));
    for (const suffix of [LEGACY_SUFFIX, RECORD_SUFFIX]) {
      await this.platform.keyValueStorage.removeItem(storageName + suffix);
    }
    const others = this.store.getState().filter((summary) => summary.storageName !== storageName);
    this.store.setState(others, true);
  }

  /** Skips an unchanged record, so that a session also opens on a full disk. */
  private async writeRecord(storageName: string, changes: Partial<OutboxRecord>): Promise<void> {
    const { owner, tokenSignInTimeMs, isSignedOut } =
      this.findSummary(storageName) ?? OWNERLESS_RECORD;
    const previous = { owner, tokenSignInTimeMs, isSignedOut };
    const json = JSON.stringify({ ...previous, ...changes });
    if (json === JSON.stringify(previous)) return;
    await this.platform.keyValueStorage.setItem(storageName + RECORD_SUFFIX, json);
    this.publishSummary(storageName, changes);
  }
}
