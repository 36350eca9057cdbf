import type { Feedback, FeedbackSound } from '../../src/platform/device';
import { createFeedback } from '../../src/platform/native/feedback';

const nativeFeedback = createFeedback();
const playedSounds: FeedbackSound[] = [];

/** The real adapter, with a record of what it plays. */
export const feedback: Feedback = {
  playFeedback(kind, options) {
    playedSounds.push(kind);
    nativeFeedback.playFeedback(kind, options);
  },
};

export const takeSounds = (): FeedbackSound[] => playedSounds.splice(0);
