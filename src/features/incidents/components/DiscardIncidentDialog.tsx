import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useCapture, useDrafts } from '../../../store/captureHooks';

/** Asks before any navigation, Android's back button included, abandons a stored draft. */
export function DiscardIncidentDialog({ draftId }: { draftId: string }): ReactElement {
  const { t } = useTranslation(['incidents', 'common', 'delivery']);
  const navigation = useNavigation();
  const capture = useCapture();
  const hasDraft = useDrafts(({ drafts }) => drafts.some(({ id }) => id === draftId));
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasDraft, ({ data: { action } }) => {
    // Saving navigates before `hasDraft` has re-rendered.
    if (capture.isDraftEditable(draftId)) setBlockedAction(action);
    else navigation.dispatch(action);
  });

  function discardIncident(): void {
    void capture.discardDraft(draftId);
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmDialog
      visible={blockedAction !== null}
      destructive
      icon="trash-outline"
      title={t('discardTitle')}
      message={t('discardMessage')}
      confirmLabel={t('common:actions.discard')}
      cancelLabel={t('delivery:drafts.keepEditing')}
      onConfirm={discardIncident}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
