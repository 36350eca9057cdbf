import type { ReviewReason, Visit } from '@constancia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import type { IconName } from '../../../components/Icon';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ToneName } from '../../../theme/colors';
import { createThemedStyles } from '../../../theme/theme';

export const REASON_APPEARANCES: Record<ReviewReason, { icon: IconName; tone: ToneName }> = {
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

/** Omits the two reasons that the out-of-zone badge and the map already show. */
export function listOtherReasons({ reviewReasons }: Visit): ReviewReason[] {
  return reviewReasons.filter(
    (reason) => reason !== 'outside_zone_polygon' && reason !== 'customer_distance_exceeded',
  );
}

export function ReviewBadges({ visit }: { visit: Visit }): ReactElement {
  const { t } = useTranslation(['common', 'review']);
  const { formatDistance } = useFormatter();
  const styles = useStyles();
  const distanceText =
    visit.distanceM !== null &&
    t('review:card.fromAddress', { distance: formatDistance(visit.distanceM) });
  return (
    <View style={styles.badges}>
      {visit.kind === 'incident' && (
        <Badge label={t(`incidentReason.${visit.reason}`)} tone="violet" icon="alert-circle" />
      )}
      {visit.kind === 'delivery' && visit.outOfZone && (
        <Badge
          {...REASON_APPEARANCES.outside_zone_polygon}
          label={[t('reviewReason.outside_zone_polygon'), distanceText].filter(Boolean).join(' · ')}
        />
      )}
      {listOtherReasons(visit).map((reason) => (
        <Badge key={reason} {...REASON_APPEARANCES[reason]} label={t(`reviewReason.${reason}`)} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  badges: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xxs },
}));
