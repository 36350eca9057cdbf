import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { CardList } from '../../../components/CardList';
import { EmptyState } from '../../../components/EmptyState';
import { IconCircle } from '../../../components/IconCircle';
import { SectionLabel } from '../../../components/SectionLabel';
import { StackScreenLayout } from '../../../components/StackScreenLayout';
import { Typography } from '../../../components/Typography';
import { UnsentWorkNotice } from '../../../components/UnsentWorkNotice';
import { useSyncSummary } from '../../../components/useSyncSummary';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useErrorText } from '../../../i18n/errorText';
import { useFormatter } from '../../../i18n/useFormatter';
import { useAuthActions } from '../../../store/AuthContext';
import { useHasUploadToken, useOutboxSummaries } from '../../../store/OutboxSummariesContext';
import { useOutboxItems, useSyncStatus } from '../../../store/sessionHooks';
import { useUserSession } from '../../../store/UserSessionProvider';
import { createThemedStyles } from '../../../theme/theme';
import { QueueGroupCard } from '../components/QueueGroupCard';
import { groupOutboxItems } from '../queueGroups';

function SyncStatusCard(): ReactElement {
  const { t } = useTranslation('sync');
  const styles = useStyles();
  const { formatDateTime } = useFormatter();
  const { tone, icon, title, detail } = useSyncSummary();
  const lastSyncAt = useSyncStatus((status) => status.lastSyncAt);
  return (
    <Card testID="sync-status" style={styles.statusCard}>
      <IconCircle icon={icon} tone={tone} size={48} />
      <View aria-live="polite" style={styles.statusText}>
        <Typography variant="heading">{title}</Typography>
        {detail !== undefined && (
          <Typography variant="label" color={tone}>
            {detail}
          </Typography>
        )}
        <Typography variant="footnote" color="secondary">
          {lastSyncAt ? t('lastSync', { time: formatDateTime(lastSyncAt) }) : t('neverSynced')}
        </Typography>
      </View>
    </Card>
  );
}

function SyncButton(): ReactElement {
  const { t } = useTranslation('sync');
  const session = useUserSession();
  const isSyncing = useSyncStatus((status) => status.isSyncing);
  const { signIn, isSigningIn } = useAuthActions();
  const hasUploadToken = useHasUploadToken();
  if (!session.hasToken) {
    return (
      <Button
        icon="log-in-outline"
        label={t(hasUploadToken ? 'signInToUpdate' : 'signInToUpload')}
        loading={isSigningIn}
        onPress={signIn}
      />
    );
  }
  return (
    <Button
      icon="sync-outline"
      label={t('syncNow')}
      loading={isSyncing}
      onPress={() => void session.sync.syncNow()}
    />
  );
}

function EmptyQueue(): ReactElement {
  const { t } = useTranslation('sync');
  const getErrorText = useErrorText();
  const downloadError = useSyncStatus((status) => status.downloadError);
  return downloadError ? (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title={t('failedTitle')}
      message={`${getErrorText(downloadError)} ${t('nothingToUpload')}`}
    />
  ) : (
    <EmptyState icon="checkmark-done-outline" title={t('emptyTitle')} message={t('emptyMessage')} />
  );
}

export function SyncQueueScreen(): ReactElement {
  const { t } = useTranslation('sync');
  const styles = useStyles();
  const { sync } = useUserSession();
  const showErrorToast = useErrorToast();
  const items = useOutboxItems();
  const groups = groupOutboxItems(items);
  const isEmpty = groups.length === 0;
  const supersededItems = groups.flatMap((group) =>
    group.primaryItem.state === 'superseded' ? group.items : [],
  );
  const otherSummaries = useOutboxSummaries().filter(
    ({ isSignedOut, work }) => isSignedOut && work.totalCount > 0,
  );
  const otherUsersWork = otherSummaries.length > 0 && (
    <>
      <SectionLabel label={t('otherUsers')} />
      {otherSummaries.map((summary) => (
        <UnsentWorkNotice key={summary.storageName} summary={summary} />
      ))}
    </>
  );

  function dismissAll(): void {
    Promise.all(supersededItems.map(({ id }) => sync.dismissOutboxItem(id))).catch(showErrorToast);
  }

  return (
    <StackScreenLayout title={t('title')} scrollable={isEmpty} footer={<SyncButton />}>
      {isEmpty ? (
        <>
          <SyncStatusCard />
          {otherUsersWork || <EmptyQueue />}
        </>
      ) : (
        <CardList
          data={groups}
          keyExtractor={({ key }) => key}
          renderItem={({ item }) => <QueueGroupCard group={item} />}
          ListHeaderComponent={
            <View style={styles.listHeader}>
              <SyncStatusCard />
              {otherUsersWork}
              <SectionLabel
                label={t('safeOnPhone')}
                action={
                  supersededItems.length > 1
                    ? { label: t('dismissAll'), onPress: dismissAll }
                    : undefined
                }
              />
            </View>
          }
        />
      )}
    </StackScreenLayout>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  listHeader: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  statusCard: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  statusText: { flex: 1 },
}));
