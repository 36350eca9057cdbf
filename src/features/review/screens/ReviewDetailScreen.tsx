import { canAcceptVisit, getEffectiveStatus, getVisitResult, isAnalyst } from '@constancia/domain';
import type { ReviewItem } from '@constancia/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { VisitEvidenceCard } from '../../../components/evidence/VisitEvidenceCard';
import { FactGrid } from '../../../components/FactGrid';
import { IconText } from '../../../components/IconText';
import { StackScreenLayout } from '../../../components/StackScreenLayout';
import { CertificateButton } from '../../../components/supervision/CertificateButton';
import { ConnectionStatus } from '../../../components/supervision/ConnectionStatus';
import { QueryFallback } from '../../../components/supervision/QueryFallback';
import { VerifiedPositionNotice } from '../../../components/supervision/VerifiedPositionNotice';
import { VisitMap } from '../../../components/supervision/VisitMap';
import { Typography } from '../../../components/Typography';
import { useFormatter } from '../../../i18n/useFormatter';
import { useProfile } from '../../../store/sessionHooks';
import { createThemedStyles } from '../../../theme/theme';
import type { StackScreenProps } from '../../../types/navigation';
import { DecisionButtons } from '../components/DecisionButtons';
import { DecisionHistory } from '../components/DecisionHistory';
import { ReasonsCard } from '../components/ReasonsCard';
import { useReviewDecisions } from '../hooks/useReviewDecisions';
import { useReviewItem } from '../hooks/useReviewQueries';

const MAP_HEIGHT = 168;

function VisitOverviewCard({ item }: { item: ReviewItem }): ReactElement {
  const { t } = useTranslation(['review', 'orders', 'common']);
  const styles = useStyles();
  const { today, formatDayWithDate } = useFormatter();
  const { order, snapshot, visit } = item;
  return (
    <Card padded={false}>
      <VisitMap destination={snapshot} visit={visit} height={MAP_HEIGHT} showLegend />
      <View style={styles.content}>
        <View>
          <Typography role="heading" variant="title">
            {snapshot.customerName}
          </Typography>
          <Typography variant="small">
            {snapshot.address} · {snapshot.zoneName}
          </Typography>
        </View>
        <FactGrid
          facts={[
            { label: t('orders:detail.receiptNumber'), value: snapshot.receiptNumber },
            { label: t('detail.recordedBy'), value: snapshot.courierName },
            { label: t('detail.result'), value: t(`common:visitResult.${getVisitResult(visit)}`) },
            {
              label: t('detail.orderStatus'),
              value: t(`common:status.${getEffectiveStatus(order, today)}`),
            },
            { label: t('orders:detail.dueDate'), value: formatDayWithDate(snapshot.dueDate) },
            { label: t('detail.account'), value: snapshot.accountNumber },
          ]}
        />
        {snapshot.isReconstructed && (
          <IconText icon="information-circle-outline" text={t('detail.reconstructed')} />
        )}
      </View>
    </Card>
  );
}

export function ReviewDetailScreen({
  navigation,
  route,
}: StackScreenProps<'ReviewDetail'>): ReactElement {
  const { t } = useTranslation(['review', 'common']);
  const profile = useProfile();
  const result = useReviewItem(route.params.visitId);
  const decisions = useReviewDecisions((request) => {
    if (request.item?.visit.reviewState === 'pending' && navigation.isFocused())
      navigation.goBack();
  });
  const item = result.data;

  function renderActions(): ReactNode {
    if (!item || profile.readOnly) return null;
    const { visit, snapshot } = item;
    if (visit.reviewState === 'pending') {
      return (
        <>
          {!canAcceptVisit(profile, visit) && (
            <IconText icon="lock-closed-outline" text={t('detail.analystOnly')} />
          )}
          <DecisionButtons
            visits={[visit]}
            subject={snapshot.customerName}
            onDecide={(decision) => decisions.decideItem(item, decision)}
          />
        </>
      );
    }
    const isAccepted = visit.reviewState === 'accepted';
    if (!isAnalyst(profile) || (!isAccepted && visit.reviewState !== 'rejected')) return null;
    return (
      <Button
        variant="outlined"
        icon="create-outline"
        label={t('detail.changeDecision')}
        onPress={() => decisions.decideItem(item, isAccepted ? 'rejected' : 'accepted')}
      />
    );
  }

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
      footer={renderActions()}
    >
      <ConnectionStatus result={result} />
      {item ? (
        <>
          <VisitOverviewCard item={item} />
          {item.isVerifiedPositionSource && (
            <VerifiedPositionNotice order={item.order} message={t('position.fromThisDelivery')} />
          )}
          {item.visit.reviewReasons.length > 0 && <ReasonsCard item={item} />}
          <VisitEvidenceCard visit={item.visit} reviewerName={item.reviewerName} />
          {item.decisions.some(({ decision }) => decision !== item.visit.reviewState) && (
            <DecisionHistory decisions={item.decisions} />
          )}
          <CertificateButton
            variant="text"
            visit={item.visit}
            receiptNumber={item.snapshot.receiptNumber}
          />
        </>
      ) : (
        <QueryFallback result={result} errorTitle={t('detail.loadFailed')} />
      )}
      {decisions.dialog}
    </StackScreenLayout>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { gap: spacing.sm, padding: 14 },
}));
