import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../hooks/useAnnouncement';
import type { PhotoCaptureControls } from '../hooks/usePhotoCapture';
import { usePlatform } from '../store/PlatformContext';
import { Notice } from './Notice';

/** Belongs in a form's footer, which would cover it below the photos. */
export function PhotoFailureNotice({
  failure,
}: Pick<PhotoCaptureControls, 'failure'>): ReactElement | null {
  const { t } = useTranslation(['delivery', 'common']);
  const { externalLinks } = usePlatform();
  const message = failure && t(`photos.${failure}`);
  useAnnouncement(message);
  if (!message) return null;
  const settingsAction = {
    label: t('common:actions.openSettings'),
    onPress: () => void externalLinks.openAppSettings(),
  };
  return (
    <Notice
      testID="photo-failure"
      tone={failure === 'denied' ? 'warning' : 'danger'}
      icon="camera-outline"
      message={message}
      action={failure === 'denied' ? settingsAction : undefined}
    />
  );
}
