import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WORK_KINDS } from '../services/outbox/unsentWork';
import { hasUploadToken, type OutboxSummary } from '../services/sync/outboxRegistry';
import { Notice } from './Notice';

interface UnsentWorkNoticeProps {
  summary: OutboxSummary;
  /** Addresses the outbox's owner, instead of naming them. */
  isOwn?: boolean;
}

/** Says what one outbox holds and whether it uploads with nobody signed in. Absent when it is empty. */
export function UnsentWorkNotice({ summary, isOwn }: UnsentWorkNoticeProps): ReactElement | null {
  const { t } = useTranslation('sync');
  const { work, owner } = summary;
  if (work.totalCount === 0) return null;

  const phrases = WORK_KINDS.flatMap((kind) => {
    const count = work.countByKind[kind];
    return count ? t(`unsent.kind.${kind}`, { count }) : [];
  });
  const last = phrases.pop() ?? '';
  const title = t('unsent.title', {
    work: phrases.length > 0 ? t('unsent.list', { others: phrases.join(', '), last }) : last,
    count: Object.values(work.countByKind).reduce((sum, count) => sum + count, 0),
  });
  const noticeProps = { title, testID: 'unsent-work' };
  if (work.isUploadable && hasUploadToken(summary)) {
    return (
      <Notice
        {...noticeProps}
        tone="info"
        icon="cloud-upload-outline"
        message={t('unsent.automatic')}
      />
    );
  }
  const message = isOwn
    ? t('unsent.waitingForYou')
    : t('unsent.waitingForOwner', { name: owner?.name ?? t('unsent.unknownOwner') });
  return <Notice {...noticeProps} icon="person-outline" message={message} />;
}
