import { useState } from 'react';
import { logFailure } from '../services/tasks/failureLog';
import { useCapture } from '../store/captureHooks';

export interface PhotoCaptureControls {
  /** The draft lists a new photo before its row is written, and a visible one must survive a crash. */
  storedPaths: string[];
  /** True from the tap until the photo is stored. The form must not be submitted meanwhile. */
  isCapturing: boolean;
  failure: 'denied' | 'failed' | null;
  takePhoto: (draftId: string) => Promise<void>;
}

export function usePhotoCapture(photoPaths: string[]): PhotoCaptureControls {
  const capture = useCapture();
  const [failure, setFailure] = useState<PhotoCaptureControls['failure']>(null);
  const [pathsBeforeCapture, setPathsBeforeCapture] = useState<string[] | null>(null);

  async function takePhoto(draftId: string): Promise<void> {
    setPathsBeforeCapture(photoPaths);
    const result = await capture.addPhoto(draftId).catch((error: unknown) => {
      logFailure(`addPhoto with draftId=${draftId}`, error);
      return 'failed' as const;
    });
    setFailure(result === 'denied' || result === 'failed' ? result : null);
    setPathsBeforeCapture(null);
  }

  return {
    storedPaths: photoPaths.filter((path) => pathsBeforeCapture?.includes(path) ?? true),
    isCapturing: pathsBeforeCapture !== null,
    failure,
    takePhoto,
  };
}
