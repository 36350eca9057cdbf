import type { Profile } from '@constancia/domain';
import type { StoreApi } from 'zustand/vanilla';
import type { Platform } from '../../platform/platform';
import type { EvidenceFiles } from '../../platform/storage';
import type { ServerClock } from '../clock/serverClock';
import type { OrderRepository } from '../orders/orderRepository';
import type { ZoneRepository } from '../orders/zoneRepository';
import type { RecordAudit } from '../outbox/deviceAudit';
import type { LocalDatabase } from '../storage/localDatabase';
import type { EvidenceJournal } from '../visits/evidenceJournal';
import type { CourierCommands } from './courierCommands';
import type { DraftRepository } from './draftRepository';
import type { LocationTracker } from './location/locationTracker';

export interface CaptureDependencies {
  platform: Pick<
    Platform,
    'generateId' | 'keyValueStorage' | 'location' | 'biometrics' | 'photoCapture'
  >;
  database: LocalDatabase;
  evidenceFiles: EvidenceFiles;
  evidenceJournal: EvidenceJournal;
  orders: OrderRepository;
  zones: ZoneRepository;
  profile: StoreApi<Profile>;
  clock: ServerClock;
  signal: AbortSignal;
  commands: CourierCommands;
  recordAudit: RecordAudit;
}

/** What the functions of this directory operate on. It lives as long as the user's session. */
export interface CaptureContext extends CaptureDependencies {
  location: LocationTracker;
  drafts: DraftRepository;
  /** Drafts whose confirmation has started, from the biometric prompt to the commit. */
  confirmingDraftIds: Set<string>;
}
