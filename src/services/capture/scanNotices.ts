import type { Order } from '@constancia/domain';
import { createStore } from 'zustand/vanilla';
import type { FeedbackSound } from '../../platform/device';
import type { OrderSnapshot } from './draft';
import type { ScannerCorrection } from './scanning/scannerCorrection';

/** A courier who hears `success` walks on, so it is only for a scan that needs nothing more. */
export const SOUND_BY_NOTICE_TYPE = {
  matched: 'success',
  added: 'success',
  locating: 'success',
  saved: 'success',
  saved_weak_fix: 'success',
  offered: 'prompt',
  scanner_corrected: 'prompt',
  delivered: 'duplicate',
  in_review: 'duplicate',
  already_scanned: 'duplicate',
  undone: 'duplicate',
  needs_proof: 'warning',
  needs_approval: 'warning',
  rescanned: 'warning',
  no_fix: 'warning',
  out_of_zone: 'warning',
  imprecise_fix: 'warning',
  saved_out_of_zone: 'warning',
  saved_for_review: 'warning',
  location_lost: 'warning',
  payment_code: 'warning',
  mismatched: 'error',
  unknown: 'error',
  other_stop: 'error',
  altered: 'error',
  cancelled: 'error',
  proof_rejected: 'error',
  reassigned: 'error',
  in_other_proof: 'error',
  limit_reached: 'error',
  location_blocked: 'error',
  not_saved: 'error',
} as const satisfies Record<string, FeedbackSound>;

type NoticeType = keyof typeof SOUND_BY_NOTICE_TYPE;
export type PlainNoticeType = Exclude<NoticeType, 'delivered' | 'altered'>;

/** What the courier sees and hears after a scan. */
export type ScanNotice =
  | { type: 'delivered'; order: Order }
  | { type: 'altered'; correction: ScannerCorrection; order?: undefined }
  | { type: PlainNoticeType; order?: OrderSnapshot };

export type AnnouncementHandler = (notice: ScanNotice) => void;

/** The notice on screen, and the announcements from which sounds are played. */
export class ScanNotices {
  readonly store = createStore<{ notice: ScanNotice | null }>(() => ({ notice: null }));
  private readonly handlers = new Set<AnnouncementHandler>();

  onAnnouncement(handler: AnnouncementHandler): () => void {
    this.handlers.add(handler);
    return () => void this.handlers.delete(handler);
  }

  getNotice(): ScanNotice | null {
    return this.store.getState().notice;
  }

  showNotice(notice: ScanNotice | null): void {
    this.store.setState({ notice });
  }

  announceNotice(notice: ScanNotice): void {
    for (const handler of this.handlers) handler(notice);
  }

  publishNotice(notice: ScanNotice): void {
    this.showNotice(notice);
    this.announceNotice(notice);
  }
}
