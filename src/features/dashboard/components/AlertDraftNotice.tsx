import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useProfile } from '../../../store/sessionHooks';
import { useUserSession } from '../../../store/UserSessionProvider';
import { Notice } from '../../../components/Notice';

/** Leads back to an alert whose writing a lock or a restart interrupted. */
export function AlertDraftNotice(): ReactElement | null {
  const { t } = useTranslation('team');
  const navigation = useNavigation();
  const { drafts } = useUserSession().supervision;
  const hasDraft = useStore(drafts.store, ({ alert }) => alert !== null);
  if (useProfile().readOnly || !hasDraft) return null;
  return (
    <Notice
      tone="info"
      icon="create-outline"
      title={t('alert.draftTitle')}
      action={{ label: t('alert.continueDraft'), onPress: () => navigation.navigate('SendAlert') }}
    />
  );
}
