import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { useCapture } from '../../../store/captureHooks';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

interface DiscardIncidentDialogProps {
  draftId: string | undefined;
  /** Without content, going back discards the draft unasked. */
  hasContent: boolean;
}

/** Asks what to do with the draft on going back. Any other navigation, such as a scan's, keeps it. */
export function DiscardIncidentDialog({
  draftId,
  hasContent,
}: DiscardIncidentDialogProps): ReactElement {
  const { t } = useTranslation(['incidents', 'common', 'delivery']);
  const navigation = useNavigation();
  const capture = useCapture();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  function leaveIncident(
    action: NavigationAction | null,
    { keepsDraft }: { keepsDraft: boolean },
  ): void {
    if (draftId && !keepsDraft) void capture.discardDraft(draftId);
    setBlockedAction(null);
    if (action) navigation.dispatch(action);
  }

  usePreventRemove(draftId !== undefined, ({ data: { action } }) => {
    const isGoingBack = BACK_ACTION_TYPES.includes(action.type);
    if (isGoingBack && hasContent) setBlockedAction(action);
    else leaveIncident(action, { keepsDraft: !isGoingBack });
  });

  return (
    <Dialog
      visible={blockedAction !== null}
      tone="danger"
      icon="trash-outline"
      title={t('discardTitle')}
      message={t('discardMessage')}
      onClose={() => setBlockedAction(null)}
      actions={
        <>
          <Button
            variant="danger"
            label={t('common:actions.discard')}
            onPress={() => leaveIncident(blockedAction, { keepsDraft: false })}
          />
          <Button
            variant="outlined"
            label={t('finishLater')}
            onPress={() => leaveIncident(blockedAction, { keepsDraft: true })}
          />
          <Button
            variant="text"
            label={t('delivery:drafts.keepEditing')}
            onPress={() => setBlockedAction(null)}
          />
        </>
      }
    />
  );
}
