import type { ReactElement } from 'react';
import { useMemo } from 'react';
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
import { useSyncSummary } from '../../../components/useSyncSummary';
import { useFormatter } from '../../../i18n/useFormatter';
import { useAuthActions } from '../../../store/AuthContext';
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
  if (!session.hasToken) {
    return (
      <Button
        icon="log-in-outline"
        label={t('signInToUpload')}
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

export function SyncQueueScreen(): ReactElement {
  const { t } = useTranslation('sync');
  const styles = useStyles();
  const items = useOutboxItems();
  const groups = useMemo(() => groupOutboxItems(items), [items]);
  const isEmpty = groups.length === 0;
  return (
    <StackScreenLayout title={t('title')} scrollable={isEmpty} footer={<SyncButton />}>
      {isEmpty ? (
        <>
          <SyncStatusCard />
          <EmptyState
            icon="checkmark-done-outline"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
          />
        </>
      ) : (
        <CardList
          data={groups}
          keyExtractor={({ key }) => key}
          renderItem={({ item }) => <QueueGroupCard group={item} />}
          ListHeaderComponent={
            <View style={styles.listHeader}>
              <SyncStatusCard />
              <SectionLabel label={t('safeOnPhone')} />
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
