import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { Notice } from '../../../components/Notice';
import { UnsentWorkNotice } from '../../../components/UnsentWorkNotice';
import { useAuthActions } from '../../../store/AuthContext';
import { useDrafts } from '../../../store/captureHooks';
import { useOutboxSummaries } from '../../../store/OutboxSummariesContext';

function UnfinishedWorkNotices(): ReactElement {
  const { t } = useTranslation('sync');
  const summary = useOutboxSummaries().find(({ isSignedOut }) => !isSignedOut);
  const count = useDrafts(({ drafts }) => drafts.length);
  return (
    <>
      {summary && <UnsentWorkNotice summary={summary} isOwn />}
      {count > 0 && (
        <Notice
          icon="create-outline"
          title={t('drafts.title', { count })}
          message={t('drafts.message', { count })}
        />
      )}
    </>
  );
}

export function SignOutButton(): ReactElement {
  const { t } = useTranslation('settings');
  const { signOut } = useAuthActions();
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
        <UnfinishedWorkNotices />
      </ConfirmDialog>
    </>
  );
}
