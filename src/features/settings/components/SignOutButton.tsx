import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { Notice } from '../../../components/Notice';
import { useAuthActions } from '../../../store/AuthContext';
import { useSyncStatus } from '../../../store/sessionHooks';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation('settings');
  const { signOut } = useAuthActions();
  const pendingCount = useSyncStatus((status) => status.pendingCount);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <Button
        variant="danger"
        icon="log-out-outline"
        label={t('signOut.label')}
        onPress={() => setIsDialogOpen(true)}
      />
      <ConfirmDialog
        destructive
        visible={isDialogOpen}
        icon="log-out-outline"
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('signOut.label')}
        onConfirm={signOut}
        onCancel={() => setIsDialogOpen(false)}
      >
        {pendingCount > 0 && (
          <Notice
            icon="cloud-upload-outline"
            title={t('signOut.unsent', { count: pendingCount })}
            message={t('signOut.unsentMessage')}
          />
        )}
      </ConfirmDialog>
    </>
  );
}
