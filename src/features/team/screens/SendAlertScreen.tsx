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
import { PillButton } from '../../../components/PillButton';
import { SectionLabel } from '../../../components/SectionLabel';
import { StackScreenLayout } from '../../../components/StackScreenLayout';
import { SyncBanner } from '../../../components/SyncBanner';
import { TextField } from '../../../components/TextField';
import { useSupervisorWrite } from '../../../hooks/useSupervisorWrite';
import { useSyncStatus } from '../../../store/sessionHooks';
import { useUserSession } from '../../../store/UserSessionProvider';
import type { StackScreenProps } from '../../../types/navigation';
import { RECIPIENT_KINDS, RecipientField } from '../components/RecipientField';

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
  const session = useUserSession();
  const submitWrite = useSupervisorWrite();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const { control, handleSubmit, setValue } = useForm<z.infer<typeof alertFormSchema>>({
    resolver: zodResolver(alertFormSchema),
    defaultValues: {
      recipient: zoneId ? { kind: 'zone', id: zoneId } : { kind: 'courier', id: courierId },
      message: '',
    },
  });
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
        session.supervision.sendAlert({
          message,
          ...(kind === 'zone' ? { zoneId: id } : { courierId: id }),
        }),
      successTitle: t(isOnline ? 'alert.done' : 'alert.queued'),
      isSensitive: false,
    });
    if (wasQueued) setIsQueued(true);
  });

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
            navigation.dispatch(blockedAction);
          }}
          onCancel={() => setBlockedAction(null)}
        />
      )}
    </StackScreenLayout>
  );
}
