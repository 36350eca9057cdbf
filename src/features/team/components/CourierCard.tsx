import type { TeamMember } from '@constancia/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Typography } from '../../../components/Typography';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { OutcomeBar } from '../../../components/charts/OutcomeBar';
import { IconText } from '../../../components/IconText';
import { SplitRow } from '../../../components/supervision/SplitRow';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useIsTextLarge } from '../../../hooks/useIsTextLarge';
import { useFormatter } from '../../../i18n/useFormatter';
import { useProfile } from '../../../store/sessionHooks';
import type { ToneName } from '../../../theme/colors';
import { createThemedStyles } from '../../../theme/theme';
import {
  formatZoneNames,
  getRouteState,
  type RouteState,
} from '../../../services/supervision/teamMembers';

const CLOCK_INTERVAL_MS = 30_000;

const ROUTE_STATE_TONES: Record<RouteState, ToneName> = {
  no_orders: 'neutral',
  not_started: 'warning',
  en_route: 'orange',
  finished: 'success',
};

interface CourierCardProps {
  courier: TeamMember;
  onPress?: (courier: TeamMember) => void;
}

export const CourierCard = memo(function CourierCard({ courier, onPress }: CourierCardProps) {
  const { t } = useTranslation('team');
  const { formatNumber, formatPercent, formatRelativeTime } = useFormatter();
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const nowMs = useCurrentTime(CLOCK_INTERVAL_MS);
  const { name, progress, overdueCount, lastActivityAt } = courier;
  const { zones } = useProfile();
  const routeState = getRouteState(progress);

  const stateText =
    overdueCount > 0
      ? t('courier.overdue', { count: overdueCount, total: formatNumber(overdueCount) })
      : t(`courier.state.${routeState}`);
  const deliveredText = t('courier.delivered', {
    part: formatNumber(progress.delivered),
    total: formatNumber(progress.total),
  });
  const activityText = lastActivityAt
    ? t('courier.lastActivity', { time: formatRelativeTime(lastActivityAt, nowMs) })
    : t('courier.noActivity');
  const efficiencyText = t('courier.efficiency', {
    percent: formatPercent(courier.efficiencyPercent),
  });
  const goalText = t('courier.goal', { percent: formatPercent(courier.goalPercent) });

  const stateBadge = (
    <Badge label={stateText} tone={overdueCount > 0 ? 'danger' : ROUTE_STATE_TONES[routeState]} />
  );
  return (
    <Card
      testID="courier-card"
      accessibilityLabel={[
        name,
        stateText,
        deliveredText,
        efficiencyText,
        goalText,
        activityText,
      ].join(', ')}
      onPress={onPress && (() => onPress(courier))}
      style={styles.card}
    >
      <View style={styles.header}>
        <Avatar name={name} />
        <View style={styles.identity}>
          <Typography variant="cardTitle" numberOfLines={2}>
            {name}
          </Typography>
          <Typography variant="footnote" color="secondary" numberOfLines={2}>
            {formatZoneNames(courier, zones)}
          </Typography>
        </View>
        {!isTextLarge && <View style={styles.state}>{stateBadge}</View>}
      </View>
      {isTextLarge && stateBadge}
      <OutcomeBar progress={progress} accessibilityLabel={deliveredText} />
      <View style={styles.figures}>
        <SplitRow>
          <Typography variant="small" weight="bold">
            {deliveredText}
          </Typography>
          <Typography variant="footnote" color="secondary">
            {activityText}
          </Typography>
        </SplitRow>
        <View style={styles.details}>
          <IconText icon="flash-outline" text={efficiencyText} />
          <IconText icon="flag-outline" text={goalText} />
        </View>
      </View>
    </Card>
  );
});

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: 2 },
  identity: { flex: 1 },
  state: { maxWidth: '40%' },
  figures: { gap: 2 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
