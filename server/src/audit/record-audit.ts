import type { Caller } from '../auth/caller';
import type { QueryExecutor } from '../database/client';
import { auditEntries } from '../database/schema/audit';

export interface AuditEvent {
  /** `<entity>.<past participle>`, such as `order.reassigned`. */
  action: string;
  entityId: string;
  at: Date;
  details?: Record<string, unknown>;
}

/** Call it in the write's own transaction. `caller` is null for a job or an operator command. */
export async function recordAudit(
  executor: QueryExecutor,
  caller: Pick<Caller, 'role' | 'id' | 'deviceId'> | null,
  { at, details, ...event }: AuditEvent,
): Promise<void> {
  const isApiKey = caller?.role === 'api_key';
  await executor.insert(auditEntries).values({
    ...event,
    at: at.toISOString(),
    userId: isApiKey ? null : caller?.id,
    deviceId: caller?.deviceId,
    details: isApiKey ? { ...details, apiKeyName: caller.id } : details,
  });
}
