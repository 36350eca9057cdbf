import { getEffectiveStatus, type ReviewItem } from '@constancia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Typography } from '../../../components/Typography';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { VisitEvidenceCard } from '../../../components/evidence/VisitEvidenceCard';
import { FactGrid } from '../../../components/FactGrid';
import { StackScreenLayout } from '../../../components/StackScreenLayout';
import { ConnectionStatus } from '../../../components/supervision/ConnectionStatus';
import { QueryFallback } from '../../../components/supervision/QueryFallback';
import { useFormatter } from '../../../i18n/useFormatter';
import { createThemedStyles } from '../../../theme/theme';
import type { StackScreenProps } from '../../../types/navigation';
import { DecisionButtons } from '../components/DecisionButtons';
import { ReasonsCard } from '../components/ReasonsCard';
import { VisitMap } from '../components/VisitMap';
import { useReviewDecisions } from '../hooks/useReviewDecisions';
import { useReviewItem } from '../hooks/useReviewQueries';

const MAP_HEIGHT = 168;

function VisitOverviewCard({ item }: { item: ReviewItem }): ReactElement {
  const { t } = useTranslation(['review', 'orders', 'common']);
  const styles = useStyles();
  const { today, formatDayWithDate } = useFormatter();
  const { order, courierName } = item;
  return (
    <Card padded={false}>
      <VisitMap item={item} height={MAP_HEIGHT} showLegend />
      <View style={styles.content}>
        <View>
          <Typography role="heading" variant="title">
            {order.customer.name}
          </Typography>
          <Typography variant="small">
            {order.customer.address} · {order.zoneName}
          </Typography>
        </View>
        <FactGrid
          facts={[
            { label: t('orders:detail.receiptNumber'), value: order.receiptNumber },
            { label: t('detail.recordedBy'), value: courierName },
            {
              label: t('detail.orderStatus'),
              value: t(`common:status.${getEffectiveStatus(order, today)}`),
            },
            { label: t('orders:detail.dueDate'), value: formatDayWithDate(order.dueDate) },
          ]}
        />
      </View>
    </Card>
  );
}

export function ReviewDetailScreen({
  navigation,
  route,
}: StackScreenProps<'ReviewDetail'>): ReactElement {
  const { t } = useTranslation(['review', 'common']);
  const result = useReviewItem(route.params.visitId);
  const decisions = useReviewDecisions(() => {
    if (navigation.isFocused()) navigation.goBack();
  });
  const item = result.data;
  return (
    <StackScreenLayout
      title={t(item ? `common:visitKind.${item.visit.kind}` : 'common:tabs.review')}
      headerAction={
        item && (
          <Button
            variant="text"
            label={t('detail.openOrder')}
            onPress={() =>
              navigation.navigate('OrderDetail', { orderId: item.order.id }, { pop: true })
            }
          />
        )
      }
      footer={
        item?.visit.reviewState === 'pending' && (
          <DecisionButtons item={item} decisions={decisions} />
        )
      }
    >
      <ConnectionStatus result={result} />
      {item ? (
        <>
          <VisitOverviewCard item={item} />
          {item.visit.reviewReasons.length > 0 && <ReasonsCard item={item} />}
          <VisitEvidenceCard visit={item.visit} reviewerName={item.reviewerName} />
        </>
      ) : (
        <QueryFallback result={result} errorTitle={t('detail.loadFailed')} />
      )}
      {decisions.rejectionDialog}
    </StackScreenLayout>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { gap: spacing.sm, padding: 14 },
}));
