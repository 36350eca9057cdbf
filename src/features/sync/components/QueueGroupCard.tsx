import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ChipGroup } from '../../../components/ChipGroup';
import { Typography } from '../../../components/Typography';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useErrorText } from '../../../i18n/errorText';
import { useFormatter } from '../../../i18n/useFormatter';
import { isDismissible } from '../../../services/outbox/outboxItem';
import { useOrder } from '../../../store/sessionHooks';
import { useUserSession } from '../../../store/UserSessionProvider';
import type { ToneName } from '../../../theme/colors';
import { useToneStyles } from '../../../theme/colorStyles';
import { createThemedStyles } from '../../../theme/theme';
import type { QueueGroup, QueueState } from '../queueGroups';
import { countItemsByLabel, getQueueState, isPartlyApplied } from '../queueGroups';
import { SkippedRecords } from './SkippedRecords';

const STATE_TONES: Record<QueueState, ToneName> = {
  refused: 'danger',
  flagged: 'danger',
  retrying: 'orange',
  held: 'violet',
  queued: 'warning',
  superseded: 'warning',
};

const ITEM_ICONS = {
  status: 'navigate-outline',
  reopening: 'refresh-outline',
  delivery: 'checkmark-circle-outline',
  incident: 'alert-circle-outline',
  photo: 'image-outline',
  signature: 'create-outline',
  assignment: 'swap-horizontal-outline',
  priority: 'flag-outline',
  review: 'shield-checkmark-outline',
  alert: 'megaphone-outline',
  position_reset: 'location-outline',
  mistake: 'arrow-undo-outline',
  bulk_assignment: 'swap-horizontal-outline',
  bulk_priority: 'flag-outline',
  bulk_review: 'checkmark-done-outline',
} as const;

export function QueueGroupCard({
  group: { items, primaryItem },
}: {
  group: QueueGroup;
}): ReactElement {
  const { t } = useTranslation('sync');
  const toneStyles = useToneStyles();
  const styles = useStyles();
  const { formatDateTime, formatTimeWithSeconds } = useFormatter();
  const getErrorText = useErrorText();
  const showErrorToast = useErrorToast();
  const session = useUserSession();

  const { id, subject, attempts, lastError, createdAt, skippedRecords } = primaryItem;
  const isCancelled = useOrder(primaryItem.orderId ?? undefined)?.status === 'cancelled';
  const nextAttemptAtMs = session.sync.getNextAttemptTimeMs(primaryItem);
  const state = getQueueState(primaryItem);
  const tone = STATE_TONES[state];
  const hasStopped = state === 'flagged' || state === 'refused';
  const canRetry = hasStopped || state === 'retrying';

  function getExplanation(): string {
    if (state !== 'held') return getErrorText(lastError);
    if (lastError !== 'order_conflict') return t('explanation.needsApproval');
    return t(isCancelled ? 'explanation.cancelled' : 'explanation.held');
  }

  return (
    <Card testID="queue-card" stripeTone={tone} style={styles.card}>
      <View style={styles.identity}>
        <View style={styles.titleRow}>
          <Typography variant="cardTitle" weight="extrabold">
            {subject?.receiptNumber ?? t(`kind.${primaryItem.kind}`)}
          </Typography>
          <Badge
            label={t(`state.${isPartlyApplied(primaryItem) ? 'partlyApplied' : state}`)}
            tone={tone}
          />
        </View>
        {subject && (
          <Typography variant="small">{`${subject.customerName}\n${subject.address}`}</Typography>
        )}
        {primaryItem.kind === 'alert' && (
          <Typography variant="small">{primaryItem.payload.message}</Typography>
        )}
        <Typography variant="footnote" color="secondary">
          {formatDateTime(createdAt)}
        </Typography>
      </View>
      {primaryItem.orderId !== null && (
        <ChipGroup style={styles.items}>
          {countItemsByLabel(items).map(([label, itemCount]) => (
            <Badge
              key={label}
              icon={ITEM_ICONS[label]}
              label={t(`kind.${label}`) + (itemCount > 1 ? ` × ${itemCount}` : '')}
            />
          ))}
        </ChipGroup>
      )}
      {state !== 'queued' && (
        <View style={[styles.explanation, toneStyles[tone].fill]}>
          {state === 'superseded' && skippedRecords ? (
            <SkippedRecords key={id} records={skippedRecords} />
          ) : (
            <Typography variant="label" color={tone}>
              {getExplanation()}
            </Typography>
          )}
          {hasStopped && (
            <Typography variant="footnote" color={tone}>
              {t(`explanation.${state}`)}
            </Typography>
          )}
        </View>
      )}
      {canRetry && (
        <View style={styles.actionRow}>
          <View style={styles.attempts}>
            <Typography variant="label" color="secondary">
              {t('attempts', { count: attempts })}
            </Typography>
            {nextAttemptAtMs !== null && (
              <Typography variant="caption" color="secondary">
                {t('nextAttempt', { time: formatTimeWithSeconds(nextAttemptAtMs) })}
              </Typography>
            )}
          </View>
          <Button
            compact
            variant="outlined"
            icon="refresh-outline"
            label={t('actions.retry', { ns: 'common' })}
            disabled={!session.hasToken}
            onPress={() => void session.sync.retryOutboxItem(id).catch(showErrorToast)}
            style={styles.retryButton}
          />
        </View>
      )}
      {isDismissible(primaryItem) && (
        <Button
          compact
          variant={state === 'superseded' ? 'outlined' : 'danger'}
          label={state === 'superseded' ? t('dismiss') : t('actions.discard', { ns: 'common' })}
          onPress={() =>
            void Promise.all(items.map((item) => session.sync.dismissOutboxItem(item.id))).catch(
              showErrorToast,
            )
          }
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  card: { gap: 10, marginBottom: 10 },
  identity: { gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  items: { gap: 6 },
  explanation: { gap: 2, padding: 10, borderRadius: radii.sm },
  actionRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  attempts: { flex: 1 },
  retryButton: { maxWidth: '60%', paddingHorizontal: spacing.sm },
}));
