import type { SendResult } from './sendItem';

/** As many photos share the link as it can carry in this time. */
const TARGET_DURATION_MS = 15_000;
/** A link of unknown speed counts as slow unless it carries a photo in this time. */
const FIRST_CHECK_DELAY_MS = 2000;

/** Adapts the number of photos in flight to the link, so that a slow one still completes each. */
export class PhotoThrottle {
  /** Oldest first. */
  private readonly uploads = new Set<AbortController>();
  /** Null while the speed of the link is unknown. */
  private maxUploadCount: number | null = null;

  hasCapacity(): boolean {
    return this.uploads.size < (this.maxUploadCount ?? Infinity);
  }

  /** Aborts `controller` if the link turns out to be too slow to share. */
  async runUpload(
    controller: AbortController,
    sendPhoto: () => Promise<SendResult>,
  ): Promise<SendResult> {
    const startedAtMs = Date.now();
    const isFirstCheck = this.maxUploadCount === null;
    const timer = setTimeout(
      () => {
        if (!isFirstCheck || this.maxUploadCount === null) this.keepOldestUpload();
      },
      isFirstCheck ? FIRST_CHECK_DELAY_MS : 2 * TARGET_DURATION_MS,
    );
    this.uploads.add(controller);
    const result = await sendPhoto();
    clearTimeout(timer);
    if (result.type === 'failed') this.maxUploadCount = 1;
    if (result.type === 'accepted') {
      const photosPerMs = this.uploads.size / Math.max(Date.now() - startedAtMs, 1);
      this.maxUploadCount = Math.max(1, Math.floor(photosPerMs * TARGET_DURATION_MS));
    }
    this.uploads.delete(controller);
    return result;
  }

  private keepOldestUpload(): void {
    this.maxUploadCount = 1;
    for (const upload of [...this.uploads].slice(1)) upload.abort();
  }
}
