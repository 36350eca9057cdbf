import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageCard } from '../../../components/MessageCard';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useRecordActivity } from '../../../store/ActivityContext';
import { useAuthActions } from '../../../store/AuthContext';

export function LockWarning(): ReactElement | null {
  const { t } = useTranslation('auth');
  const { isLockImminent } = useAuthActions();
  const recordActivity = useRecordActivity();
  useAnnouncement(isLockImminent ? t('warning.title') : null);
  if (!isLockImminent) return null;
  return (
    <MessageCard
      testID="lock-warning"
      tone="warning"
      icon="lock-closed"
      title={t('warning.title')}
      message={t('warning.message')}
      // A screen reader's activation is not a touch.
      onPress={recordActivity}
    />
  );
}
