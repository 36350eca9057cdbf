import type { DeviceAuditAction } from '@constancia/domain';
import type { LocationTracker } from './location/locationTracker';
import type { CourierCommands } from './courierCommands';
import type { SessionContext } from '../session/sessionContext';
import type { DraftRepository } from './draftRepository';

export interface CaptureDependencies extends Pick<
  SessionContext,
  'platform' | 'database' | 'evidenceFiles' | 'evidenceJournal' | 'stores' | 'signal'
> {
  commands: CourierCommands;
  recordAudit(action: DeviceAuditAction, entityId: string): Promise<void>;
}

/** What the functions of this directory operate on. It lives as long as the user's session. */
export interface CaptureContext extends CaptureDependencies {
  location: LocationTracker;
  drafts: DraftRepository;
  /** Drafts whose confirmation has started, from the biometric prompt to the commit. */
  confirmingDraftIds: Set<string>;
}
