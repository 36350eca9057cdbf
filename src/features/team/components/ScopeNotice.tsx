import { MAX_RECENT_MATCH_COUNT, SYNC_WINDOW_DAYS } from '@constancia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';

interface ScopeNoticeProps {
  isSearch: boolean;
  isTruncated: boolean | undefined;
  onShowAll: () => void;
}

/** Says what a list of the `recent` scope leaves out. */
export function ScopeNotice({ isSearch, isTruncated, onShowAll }: ScopeNoticeProps): ReactElement {
  const { t } = useTranslation('team');
  const sentences = [
    t(isSearch ? 'scope.recentSearch' : 'scope.recentList', { days: SYNC_WINDOW_DAYS }),
    isTruncated && t('scope.truncated', { limit: MAX_RECENT_MATCH_COUNT }),
  ];
  return (
    <Notice
      tone="neutral"
      message={sentences.filter(Boolean).join(' ')}
      action={{ label: t('scope.showAll'), onPress: onShowAll }}
    />
  );
}
