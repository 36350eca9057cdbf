import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LiveResult } from '../../hooks/useLiveQuery';
import { useFormatter } from '../../i18n/useFormatter';
import { useSyncStatus } from '../../store/sessionHooks';
import { Notice } from '../Notice';
import { IconText } from '../IconText';
import { SyncBanner } from '../SyncBanner';

/** The sync banner and, when the result on screen cannot be refreshed, the time of that result. */
export function ConnectionStatus({ result }: { result: LiveResult<unknown> }): ReactElement {
  const { t } = useTranslation(['team', 'common']);
  const { formatDateTime } = useFormatter();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const hasResult = result.data !== undefined && !result.isPlaceholder;
  const updatedText = t('live.lastUpdated', { time: formatDateTime(result.updatedAtMs) });
  return (
    <>
      <SyncBanner />
      {hasResult && !isOnline && <IconText icon="time-outline" text={updatedText} />}
      {hasResult && isOnline && result.error && (
        <Notice
          icon="time-outline"
          title={t('live.refreshFailed')}
          message={updatedText}
          action={{ label: t('common:actions.retry'), onPress: result.retry }}
        />
      )}
    </>
  );
}
