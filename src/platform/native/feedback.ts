import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import duplicateSound from '../../../assets/sounds/duplicate.wav';
import errorSound from '../../../assets/sounds/error.wav';
import promptSound from '../../../assets/sounds/prompt.wav';
import successSound from '../../../assets/sounds/success.wav';
import warningSound from '../../../assets/sounds/warning.wav';
import type { Feedback, FeedbackSound } from '../device';

const PATTERNS: Record<FeedbackSound, { sound: number; haptic: NotificationFeedbackType }> = {
  success: { sound: successSound, haptic: NotificationFeedbackType.Success },
  duplicate: { sound: duplicateSound, haptic: NotificationFeedbackType.Warning },
  prompt: { sound: promptSound, haptic: NotificationFeedbackType.Warning },
  warning: { sound: warningSound, haptic: NotificationFeedbackType.Warning },
  error: { sound: errorSound, haptic: NotificationFeedbackType.Error },
};

export function createFeedback(): Feedback {
  const playerByKind: Partial<Record<FeedbackSound, AudioPlayer>> = {};
  let isAudioModeSet = false;

  async function playFeedbackSound(kind: FeedbackSound): Promise<void> {
    if (!isAudioModeSet) {
      // The app has its own sound switch, and a beep must not pause spoken directions.
      await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
      isAudioModeSet = true;
    }
    const player = (playerByKind[kind] ??= createAudioPlayer(PATTERNS[kind].sound));
    await player.seekTo(0);
    player.play();
  }

  return {
    playFeedback(kind, { withSound }) {
      // A busy speaker or a missing vibrator must not fail a scan.
      void Promise.allSettled([
        notificationAsync(PATTERNS[kind].haptic),
        withSound && playFeedbackSound(kind),
      ]);
    },
  };
}
