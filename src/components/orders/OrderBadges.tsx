import type { OrderStatus, Priority, ProofIssue } from '@constancia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PRIORITY_TONES, STATUS_TONES } from '../../theme/theme';
import { Badge } from '../Badge';

export const PROOF_ISSUE_MARKS = {
  in_review: { tone: 'info', icon: 'hourglass-outline' },
  rejected: { tone: 'danger', icon: 'close-circle-outline' },
} as const;

export function ProofIssueBadge({ issue }: { issue: ProofIssue }): ReactElement {
  const { t } = useTranslation('orders');
  return <Badge label={t(`proofIssue.${issue}.label`)} {...PROOF_ISSUE_MARKS[issue]} />;
}

export function OrderStatusBadge({ status }: { status: OrderStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`status.${status}`)} tone={STATUS_TONES[status]} />;
}

export function PriorityBadge({ priority }: { priority: Priority }): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`priority.${priority}`)}
      tone={PRIORITY_TONES[priority]}
      icon={priority === 'high' ? 'arrow-up' : undefined}
    />
  );
}

export function HighValueBadge(): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t('highValue')} tone="violet" icon="finger-print" />;
}

export function UnsentBadge(): ReactElement {
  const { t } = useTranslation('orders');
  return <Badge label={t('row.notSent')} tone="warning" icon="cloud-upload-outline" />;
}
