import type { OrderStatus, Priority } from '@constancia/domain';
import type { ReactElement } from 'react';
import type { TextStyle } from 'react-native';
import { useFormatter } from '../../i18n/useFormatter';
import { PRIORITY_TONES, STATUS_TONES } from '../../theme/theme';
import { Badge } from '../Badge';

export function OrderStatusBadge({ status }: { status: OrderStatus }): ReactElement {
  const { formatLabel } = useFormatter();
  return <Badge label={formatLabel(`status.${status}`)} tone={STATUS_TONES[status]} />;
}

export function PriorityBadge({
  priority,
  style,
}: {
  priority: Priority;
  style?: TextStyle;
}): ReactElement {
  const { formatLabel } = useFormatter();
  return (
    <Badge
      label={formatLabel(`priority.${priority}`)}
      tone={PRIORITY_TONES[priority]}
      icon={priority === 'high' ? 'arrow-up' : undefined}
      style={style}
    />
  );
}

export function HighValueBadge(): ReactElement {
  const { formatLabel } = useFormatter();
  return <Badge label={formatLabel('highValue')} tone="violet" icon="finger-print" />;
}

export function UnsentBadge(): ReactElement {
  const { formatLabel } = useFormatter();
  return (
    <Badge label={formatLabel('orders:row.notSent')} tone="warning" icon="cloud-upload-outline" />
  );
}
