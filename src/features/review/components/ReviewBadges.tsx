import { getVisitResult, INCIDENT_REASONS } from '@constancia/domain';
import type { IncidentReason, ReviewCause, ReviewReason, Visit } from '@constancia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import type { IconName } from '../../../components/Icon';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ToneName } from '../../../theme/colors';
import { createThemedStyles } from '../../../theme/theme';

interface Appearance {
  icon: IconName;
  tone: ToneName;
}

const INCIDENT_APPEARANCE: Appearance = { icon: 'alert-circle', tone: 'violet' };
const UNKNOWN_APPEARANCE: Appearance = { icon: 'help-circle', tone: 'neutral' };
const REASON_APPEARANCES: Record<ReviewReason, Appearance> = {
  outside_zone_polygon: { icon: 'navigate', tone: 'warning' },
  customer_distance_exceeded: { icon: 'resize', tone: 'warning' },
  late_location_fix: { icon: 'locate', tone: 'warning' },
  biometric_unavailable: { icon: 'finger-print', tone: 'violet' },
  order_conflict: { icon: 'swap-horizontal', tone: 'info' },
  mock_location: { icon: 'warning', tone: 'danger' },
  clock_skew: { icon: 'time', tone: 'danger' },
  speed_threshold_exceeded: { icon: 'speedometer', tone: 'danger' },
  repeated_scan_location: { icon: 'copy', tone: 'danger' },
  low_accuracy: { icon: 'locate', tone: 'warning' },
  evidence_missing: { icon: 'images', tone: 'warning' },
  predates_order: { icon: 'time', tone: 'danger' },
  courier_inactive: { icon: 'person-remove', tone: 'danger' },
  outside_session: { icon: 'lock-closed', tone: 'danger' },
  assignment_unknown: { icon: 'help-circle', tone: 'info' },
  follows_incident: { icon: 'repeat', tone: 'info' },
  code_unreadable: { icon: 'qr-code', tone: 'violet' },
  required_proof_missing: { icon: 'document-text', tone: 'violet' },
  late_confirmation: { icon: 'hourglass', tone: 'warning' },
  mistake_reported: { icon: 'arrow-undo', tone: 'info' },
};

const isIncidentReason = (cause: ReviewCause): cause is IncidentReason =>
  INCIDENT_REASONS.some((reason) => reason === cause);

/** Returns a function that gives a cause's label, icon and tone. */
export function useCauseBadge(): (cause: ReviewCause) => Appearance & { label: string } {
  const { t } = useTranslation();
  return (cause) =>
    isIncidentReason(cause)
      ? { ...INCIDENT_APPEARANCE, label: t(`incidentReason.${cause}`) }
      : { ...(REASON_APPEARANCES[cause] ?? UNKNOWN_APPEARANCE), label: t(`reviewReason.${cause}`) };
}

const isPositionReason = (reason: ReviewReason): boolean =>
  reason === 'outside_zone_polygon' || reason === 'customer_distance_exceeded';

/** Omits the two reasons that the position's badge and the map already show. */
export function listOtherReasons({ reviewReasons }: Visit): ReviewReason[] {
  return reviewReasons.filter((reason) => !isPositionReason(reason));
}

export function ReviewBadges({ visit }: { visit: Visit }): ReactElement {
  const { t } = useTranslation(['common', 'review']);
  const { formatDistance } = useFormatter();
  const styles = useStyles();
  const getBadge = useCauseBadge();
  const positionReason = visit.reviewReasons.find(isPositionReason);
  const positionBadge = positionReason && getBadge(positionReason);
  const distanceText =
    visit.distanceM !== null &&
    (positionReason === 'customer_distance_exceeded'
      ? formatDistance(visit.distanceM)
      : t('review:card.fromAddress', { distance: formatDistance(visit.distanceM) }));
  const result = getVisitResult(visit);
  return (
    <View style={styles.badges}>
      {visit.kind === 'incident' && <Badge {...getBadge(visit.reason)} />}
      {positionBadge && (
        <Badge
          {...positionBadge}
          label={[positionBadge.label, distanceText].filter(Boolean).join(' · ')}
        />
      )}
      {listOtherReasons(visit).map((reason) => (
        <Badge key={reason} {...getBadge(reason)} />
      ))}
      {(result === 'reopened' || result === 'not_applied') && (
        <Badge label={t(`visitResult.${result}`)} icon="information-circle-outline" />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  badges: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xxs },
}));
