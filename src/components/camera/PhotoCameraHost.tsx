import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import type { CameraPicture, PictureRequest } from '../../platform/inAppCamera';
import { useRecordActivity } from '../../store/ActivityContext';
import { usePlatform } from '../../store/PlatformContext';
import { PhotoCamera } from './PhotoCamera';

/** Serves `platform.inAppCamera`. Mount it inside the session, so that a lock closes the camera. */
export function PhotoCameraHost(): ReactElement | null {
  const { t } = useTranslation();
  const { inAppCamera } = usePlatform();
  const recordActivity = useRecordActivity();
  const [request, setRequest] = useState<PictureRequest | null>(null);
  useEffect(() => inAppCamera.onPictureRequest(setRequest), [inAppCamera]);
  if (!request) return null;

  const closeCamera = (picture: CameraPicture | null): void => {
    recordActivity();
    request.complete(picture);
    // A picture can arrive after its request was cancelled and another one opened.
    setRequest((current) => (current === request ? null : current));
  };
  return (
    <Modal
      aria-label={t('photoCamera.title')}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={() => closeCamera(null)}
    >
      <PhotoCamera onClose={closeCamera} />
    </Modal>
  );
}
