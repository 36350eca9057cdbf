import { getVisitOutcome, getVisitResult } from '@constancia/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/theme';
import { Typography } from '../Typography';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { OrderStatusBadge } from '../orders/OrderBadges';
import { PhotoTile } from './PhotoTile';
import { ReviewResult, type ReviewResultProps } from './ReviewResult';
import { SignatureImage } from './SignatureImage';
import { VisitFacts } from './VisitFacts';

function EvidenceSection({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={useStyles().section}>
      <Typography variant="caption" weight="semibold" color="secondary">
        {label}
      </Typography>
      {children}
    </View>
  );
}

/** Everything that a courier recorded in one visit, and the result of its review. */
export function VisitEvidenceCard({ visit, reviewerName }: ReviewResultProps): ReactElement {
  const { t } = useTranslation(['orders', 'common', 'delivery']);
  const styles = useStyles();
  const { kind, photoPaths } = visit;
  const result = getVisitResult(visit);

  return (
    <Card style={styles.card} testID="visit-evidence">
      <View style={styles.header}>
        <Typography role="heading" variant="button" style={styles.title}>
          {t(`evidence.title.${kind}`)}
        </Typography>
        {kind === 'incident' && <OrderStatusBadge status={getVisitOutcome(visit)} />}
      </View>
      <ReviewResult visit={visit} reviewerName={reviewerName} />
      {result !== 'counted' && (
        <Badge
          label={t('delivery:notCounted', { reason: t(`common:visitResult.${result}`) })}
          icon="information-circle-outline"
        />
      )}
      <VisitFacts visit={visit} />
      {kind === 'delivery' && visit.biometricPassed && (
        <Badge label={t('evidence.biometricPassed')} tone="violet" icon="finger-print" />
      )}
      {kind === 'incident' && visit.note !== '' && (
        <EvidenceSection label={t('evidence.note')}>
          <Typography variant="small">{visit.note}</Typography>
        </EvidenceSection>
      )}
      {kind === 'delivery' && visit.signaturePath !== null && (
        <EvidenceSection label={t('evidence.signature')}>
          <SignatureImage path={visit.signaturePath} />
        </EvidenceSection>
      )}
      {photoPaths.length > 0 && (
        <EvidenceSection label={t('evidence.photos')}>
          <View style={styles.photos}>
            {photoPaths.map((path, index) => (
              <PhotoTile key={path} paths={photoPaths} index={index} />
            ))}
          </View>
        </EvidenceSection>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flex: 1 },
  section: { gap: spacing.xxs },
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
}));
