import type { FeedbackSound } from '../platform/device';
import { usePlatform } from '../store/PlatformContext';
import { useSettings } from '../store/sessionHooks';

/** Returns a function that vibrates and, unless the user turned sound off, beeps. */
export function useFeedback(): (kind: FeedbackSound) => void {
  const { feedback } = usePlatform();
  const withSound = useSettings(({ soundEnabled }) => soundEnabled);
  return (kind) => feedback.playFeedback(kind, { withSound });
}
