import type { OrderStatus, Priority } from '@constancia/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PRIORITY_TONES, STATUS_TONES } from '../../theme/theme';
import { Badge } from '../Badge';

// Memoized because a recycled list row usually keeps its badges.
export const StatusBadge = memo(function StatusBadge({ status }: { status: OrderStatus }) {
  const { t } = useTranslation();
  return <Badge label={t(`status.${status}`)} tone={STATUS_TONES[status]} />;
});

export const PriorityBadge = memo(function PriorityBadge({ priority }: { priority: Priority }) {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`priority.${priority}`)}
      tone={PRIORITY_TONES[priority]}
      icon={priority === 'high' ? 'arrow-up' : undefined}
    />
  );
});

export function HighValueBadge(): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t('highValue')} tone="violet" icon="finger-print" />;
}

export function UnsentBadge(): ReactElement {
  const { t } = useTranslation('orders');
  return <Badge label={t('row.notSent')} tone="warning" icon="cloud-upload-outline" />;
}
