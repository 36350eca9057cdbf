import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LiveResult, PagedLiveResult } from '../../hooks/useLiveQuery';
import { useErrorText } from '../../i18n/errorText';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { SkeletonList } from '../Skeleton';

/** Stands in for a result that has no data: a skeleton while it loads, or its error. */
export function QueryFallback({
  result,
  errorTitle,
}: {
  result: LiveResult<unknown>;
  errorTitle: string;
}): ReactElement {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  if (!result.error) return <SkeletonList rowCount={4} />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="danger"
      title={errorTitle}
      message={getErrorText(result.error)}
      action={{ label: t('actions.retry'), onPress: result.retry }}
    />
  );
}

/** The footer of a list that has further pages. */
export function NextPageFallback({
  result,
}: {
  result: PagedLiveResult<unknown>;
}): ReactElement | null {
  const { t } = useTranslation('team');
  if (!result.hasNextPage) return null;
  if (!result.error) return <SkeletonList rowCount={1} />;
  return <Button variant="outlined" label={t('live.loadMore')} onPress={result.retry} />;
}
