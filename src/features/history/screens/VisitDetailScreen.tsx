import type { Visit } from '@constancia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { VisitEvidenceCard } from '../../../components/evidence/VisitEvidenceCard';
import { IconText } from '../../../components/IconText';
import { UnsentBadge } from '../../../components/orders/OrderBadges';
import { SkeletonList } from '../../../components/Skeleton';
import { StackScreenLayout } from '../../../components/StackScreenLayout';
import { Typography } from '../../../components/Typography';
import { useVisitQuery } from '../../../hooks/useVisitQuery';
import { useOrder } from '../../../store/sessionHooks';
import { createThemedStyles } from '../../../theme/theme';
import type { StackScreenProps } from '../../../types/navigation';
import { useUnsentVisitIds } from '../hooks/useUnsentVisitIds';
import { useVisitStatus } from '../hooks/useVisitStatus';

function VisitStatusBadge({ visit }: { visit: Visit }): ReactElement {
  return <Badge {...useVisitStatus(visit)} />;
}

export function VisitDetailScreen({
  navigation,
  route,
}: StackScreenProps<'VisitDetail'>): ReactElement {
  const { visitId } = route.params;
  const { t } = useTranslation(['history', 'common']);
  const styles = useStyles();
  const isUnsent = useUnsentVisitIds().has(visitId);
  const {
    data: entry,
    isPending,
    refetch,
  } = useVisitQuery(['visit', visitId], (history) => history.findEntry(visitId));
  const order = useOrder(entry?.visit.orderId);

  return (
    <StackScreenLayout
      title={t('detail.title')}
      footer={
        order && (
          <Button
            label={t('detail.viewOrder')}
            icon="receipt-outline"
            variant="outlined"
            onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
          />
        )
      }
    >
      {isPending && <SkeletonList rowCount={3} />}
      {!isPending && !entry && (
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={t('detail.missing')}
          action={{ label: t('common:actions.retry'), onPress: refetch }}
        />
      )}
      {entry && (
        <>
          <Card style={styles.summary}>
            <View style={styles.badges}>
              <VisitStatusBadge visit={entry.visit} />
              {isUnsent && <UnsentBadge />}
            </View>
            <Typography role="heading" variant="title">
              {entry.customerName}
            </Typography>
            <Typography variant="small">
              {entry.address} · {entry.zoneName}
            </Typography>
            <IconText
              icon="receipt-outline"
              text={t('detail.receipt', { receiptNumber: entry.receiptNumber })}
            />
          </Card>
          <VisitEvidenceCard visit={entry.visit} />
        </>
      )}
    </StackScreenLayout>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  summary: { gap: spacing.xxs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
}));
