import { alertMessageSchema, entityIdSchema, MAX_ALERT_LENGTH } from '@constancia/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../../components/Button';
import { ChipGroup } from '../../../components/ChipGroup';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { Notice } from '../../../components/Notice';
import { PillButton } from '../../../components/PillButton';
import { SectionLabel } from '../../../components/SectionLabel';
import { StackScreenLayout } from '../../../components/StackScreenLayout';
import { SyncBanner } from '../../../components/SyncBanner';
import { TextField } from '../../../components/TextField';
import { useSupervisorWrite } from '../../../hooks/useSupervisorWrite';
import { RECIPIENT_KINDS, type AlertDraft } from '../../../services/supervision/supervisorDrafts';
import { useUserSession } from '../../../store/UserSessionProvider';
import type { StackScreenProps } from '../../../types/navigation';
import { RecipientField } from '../components/RecipientField';

const TEMPLATE_NAMES = ['call', 'overdue', 'weather', 'base'] as const;

const alertFormSchema = z.object({
  recipient: z.object({ kind: z.enum(RECIPIENT_KINDS), id: entityIdSchema }),
  message: alertMessageSchema,
});

export function SendAlertScreen({
  navigation,
  route,
}: StackScreenProps<'SendAlert'>): ReactElement {
  const { courierId = '', zoneId } = route.params ?? {};
  const { t } = useTranslation(['team', 'common']);
  const { supervision } = useUserSession();
  const { drafts } = supervision;
  const submitWrite = useSupervisorWrite();
  const emptyAlert: AlertDraft = {
    recipient: zoneId ? { kind: 'zone', id: zoneId } : { kind: 'courier', id: courierId },
    message: '',
  };
  const [restoredDraft, setRestoredDraft] = useState(drafts.store.getState().alert);
  const { control, handleSubmit, reset, setValue, subscribe } = useForm<AlertDraft>({
    resolver: zodResolver(alertFormSchema),
    defaultValues: restoredDraft ?? emptyAlert,
  });
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => drafts.saveAlert({ ...values }),
      }),
    [drafts, subscribe],
  );
  const hasMessage = useWatch({ control, name: 'message' }).trim() !== '';

  const [isQueued, setIsQueued] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasMessage && !isQueued, ({ data }) => setBlockedAction(data.action));
  // An effect, because the screen can be removed only after the render that lifts the prevention.
  useEffect(() => {
    if (isQueued) navigation.goBack();
  }, [isQueued, navigation]);

  const submitAlert = handleSubmit(async ({ recipient: { kind, id }, message }) => {
    const wasQueued = await submitWrite({
      enqueue: () =>
        supervision.sendAlert({
          message,
          ...(kind === 'zone' ? { zoneId: id } : { courierId: id }),
        }),
      sentTitle: t('alert.done'),
      queuedTitle: t('alert.queued'),
      isSensitive: false,
    });
    if (!wasQueued) return;
    drafts.saveAlert(null);
    setIsQueued(true);
  });

  function discardRestoredDraft(): void {
    setRestoredDraft(null);
    reset(emptyAlert);
    drafts.saveAlert(null);
  }

  return (
    <StackScreenLayout
      title={t('alert.title')}
      footer={
        <Button
          icon="paper-plane-outline"
          label={t('common:actions.send')}
          loading={isQueued}
          onPress={() => void submitAlert()}
        />
      }
    >
      <SyncBanner />
      {restoredDraft && (
        <Notice
          tone="info"
          icon="create-outline"
          message={t('alert.draftRestored')}
          action={{ label: t('alert.startOver'), onPress: discardRestoredDraft }}
        />
      )}
      <Controller
        control={control}
        name="recipient"
        render={({ field, fieldState }) => (
          <RecipientField
            value={field.value}
            onChange={field.onChange}
            isInvalid={fieldState.invalid}
          />
        )}
      />
      <Controller
        control={control}
        name="message"
        render={({ field, fieldState }) => (
          <TextField
            multiline
            showCounter
            label={t('alert.message')}
            maxLength={MAX_ALERT_LENGTH}
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.invalid ? t('alert.messageRequired') : undefined}
          />
        )}
      />
      {!hasMessage && (
        <>
          <SectionLabel label={t('alert.templatesLabel')} />
          <ChipGroup>
            {TEMPLATE_NAMES.map((name) => (
              <PillButton
                key={name}
                label={t(`alert.templates.${name}.label`)}
                onPress={() =>
                  setValue('message', t(`alert.templates.${name}.text`), { shouldValidate: true })
                }
              />
            ))}
          </ChipGroup>
        </>
      )}
      {blockedAction && (
        <ConfirmDialog
          visible
          destructive
          icon="trash-outline"
          title={t('alert.discardTitle')}
          message={t('alert.discardMessage')}
          confirmLabel={t('common:actions.discard')}
          cancelLabel={t('alert.keepEditing')}
          onConfirm={() => {
            setBlockedAction(null);
            drafts.saveAlert(null);
            navigation.dispatch(blockedAction);
          }}
          onCancel={() => setBlockedAction(null)}
        />
      )}
    </StackScreenLayout>
  );
}
