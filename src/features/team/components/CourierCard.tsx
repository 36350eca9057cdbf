import type { TeamMember } from '@constancia/domain';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Typography } from '../../../components/Typography';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { OutcomeBar } from '../../../components/charts/OutcomeBar';
import { IconText } from '../../../components/IconText';
import { SplitRow } from '../../../components/supervision/SplitRow';
import { useIsTextLarge } from '../../../hooks/useIsTextLarge';
import { useFormatter } from '../../../i18n/useFormatter';
import { useProfile } from '../../../store/sessionHooks';
import type { ToneName } from '../../../theme/colors';
import { createThemedStyles } from '../../../theme/theme';
import {
  formatZoneNames,
  getLastContactTimeMs,
  getRouteState,
  listHelpReasons,
  type RouteState,
  type TeamClock,
} from '../../../services/supervision/teamMembers';

const ROUTE_STATE_TONES: Record<RouteState, ToneName> = {
  no_orders: 'neutral',
  not_started: 'warning',
  en_route: 'orange',
  finished: 'success',
};

type CourierFact = ComponentProps<typeof IconText>;

/** Returns the card's short facts. One that calls for help has a tone. */
function useCourierFacts(courier: TeamMember, clock: TeamClock): CourierFact[] {
  const { t } = useTranslation('team');
  const { formatNumber, formatPercent, formatRelativeTime, formatTime } = useFormatter();
  const { estimatedFinishAt, openCount } = courier;
  const contactTimeMs = getLastContactTimeMs(courier);
  const unsentCount = courier.unsentCount ?? 0;
  const helpReasons = listHelpReasons(courier, clock);
  const isLate = helpReasons.includes('late_finish');
  const facts: (CourierFact | false)[] = [
    !courier.active && {
      icon: 'swap-horizontal',
      tone: 'danger',
      text: t('courier.ordersToMove', { count: openCount, total: formatNumber(openCount) }),
    },
    courier.active && {
      icon: 'flash-outline',
      text: t('courier.efficiency', { percent: formatPercent(courier.efficiencyPercent) }),
    },
    courier.active && {
      icon: 'flag-outline',
      text: t('courier.goal', { percent: formatPercent(courier.goalPercent) }),
    },
    estimatedFinishAt !== null && {
      icon: 'timer-outline',
      tone: isLate ? 'warning' : undefined,
      text: isLate
        ? t('courier.lateFinish')
        : t('courier.finish', { time: formatTime(estimatedFinishAt) }),
    },
    {
      icon: 'cellular-outline',
      tone: helpReasons.includes('no_contact') ? 'warning' : undefined,
      text: contactTimeMs
        ? t('courier.lastContact', { time: formatRelativeTime(contactTimeMs, clock.nowMs) })
        : t('courier.noContact'),
    },
    unsentCount > 0 && {
      icon: 'cloud-upload-outline',
      tone: 'warning',
      text: t('courier.unsent', { total: formatNumber(unsentCount) }),
    },
  ];
  return facts.filter((fact) => fact !== false);
}

interface CourierCardProps {
  courier: TeamMember;
  clock: TeamClock;
  onPress?: () => void;
}

export function CourierCard({ courier, clock, onPress }: CourierCardProps): ReactElement {
  const { t } = useTranslation('team');
  const { formatNumber, formatRelativeTime } = useFormatter();
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const { active, name, progress, overdueCount, lastActivityAt } = courier;
  const { zones } = useProfile();
  const facts = useCourierFacts(courier, clock);

  function getState(): { label: string; tone: ToneName } {
    if (!active) return { label: t('courier.inactive'), tone: 'danger' };
    if (overdueCount > 0) {
      const total = formatNumber(overdueCount);
      return { label: t('courier.overdue', { count: overdueCount, total }), tone: 'danger' };
    }
    const routeState = getRouteState(progress);
    return { label: t(`courier.state.${routeState}`), tone: ROUTE_STATE_TONES[routeState] };
  }

  const state = getState();
  const deliveredText = t('courier.delivered', {
    part: formatNumber(progress.delivered),
    total: formatNumber(progress.total),
  });
  const activityText = lastActivityAt
    ? t('courier.lastActivity', { time: formatRelativeTime(lastActivityAt, clock.nowMs) })
    : t('courier.noActivity');
  const stateBadge = <Badge {...state} />;
  return (
    <Card
      testID="courier-card"
      accessibilityLabel={[
        name,
        state.label,
        deliveredText,
        activityText,
        ...facts.map(({ text }) => text),
      ].join(', ')}
      onPress={onPress}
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
          {facts.map((fact) => (
            <IconText key={fact.icon} {...fact} />
          ))}
        </View>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: 2 },
  identity: { flex: 1 },
  state: { maxWidth: '40%' },
  figures: { gap: 2 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: 2 },
}));
