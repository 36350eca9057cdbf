import { hasCountedDelivery } from '@constancia/domain';
import { useNavigation } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Touchable } from '../../../components/Touchable';
import { Typography } from '../../../components/Typography';
import { useFormatter } from '../../../i18n/useFormatter';
import { allowsUnattended } from '../../../services/capture/proofRules';
import type { RunEntry } from '../../../services/capture/scanRun';
import { findNextStop } from '../../../services/orders/nextStop';
import { useScanRun } from '../../../store/captureHooks';
import { useUserSession } from '../../../store/UserSessionProvider';
import { createThemedStyles } from '../../../theme/theme';
import { useIsShortScreen } from '../hooks/useIsShortScreen';

/** The count and the next address. The screen stays awake while this is mounted. */
export function ContinuousProgress({ hasViewfinder }: { hasViewfinder: boolean }): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { t } = useTranslation('delivery');
  const { formatNumber } = useFormatter();
  const styles = useStyles();
  const isCompact = useIsShortScreen() && hasViewfinder;
  const navigation = useNavigation();
  const { orders, orderById } = useStore(useUserSession().stores.orders);
  const entries = useScanRun((run) => run.entries);

  const listOrderIds = (...states: RunEntry['state'][]): string[] =>
    entries.filter(({ state }) => states.includes(state)).map(({ scan }) => scan.order.id);
  const deliveredCount = [...new Set(listOrderIds('saved'))]
    .flatMap((id) => orderById.get(id) ?? [])
    .filter(hasCountedDelivery).length;
  // A scan with an accurate fix waits only for its commit.
  const locatingCount = entries.filter(
    ({ state, scan }) => state === 'waiting' && scan.isLocating,
  ).length;
  const waitingOrderIds = new Set(listOrderIds('waiting'));
  const lastOrder = orderById.get(listOrderIds('waiting', 'saved').at(-1) ?? '');
  const nextStop = findNextStop(orders, null, waitingOrderIds);
  const followingStop = findNextStop(orders, lastOrder, waitingOrderIds);
  const isSkipped = followingStop !== nextStop;

  return (
    <Card style={styles.card}>
      <Touchable
        testID="run-list"
        aria-label={t('run.open', { count: deliveredCount })}
        onPress={() => navigation.navigate('ScanRun')}
        style={styles.counter}
      >
        <Typography testID="continuous-count" variant="metric" color="accent">
          {formatNumber(deliveredCount)}
        </Typography>
        <Typography variant="caption" color="secondary">
          {t('continuous.delivered', { count: deliveredCount })}
        </Typography>
        <Typography variant="caption" weight="bold" color="accent">
          {t('run.list')}
        </Typography>
      </Touchable>
      <View accessible testID="next-stop" style={styles.nextStop}>
        <Typography
          variant="sectionLabel"
          color={isSkipped ? 'warning' : 'secondary'}
          numberOfLines={1}
        >
          {t(isSkipped ? 'continuous.skippedStop' : 'continuous.nextStop')}
        </Typography>
        <Typography variant="cardTitle" numberOfLines={2}>
          {nextStop?.customer.address ?? t('continuous.routeFinished')}
        </Typography>
        {Boolean(nextStop?.customer.accessNote) && (
          <Typography variant="footnote" numberOfLines={isCompact ? 1 : 2}>
            {nextStop?.customer.accessNote}
          </Typography>
        )}
        {isSkipped && followingStop && !isCompact && (
          <Typography variant="footnote" color="secondary" numberOfLines={1}>
            {t('continuous.followingStop', { address: followingStop.customer.address })}
          </Typography>
        )}
        {nextStop && !allowsUnattended(nextStop) && (
          <Badge tone="violet" icon="person-outline" label={t('continuous.inPerson')} />
        )}
        {locatingCount > 0 && (
          <Badge
            tone="warning"
            icon="locate-outline"
            label={t('continuous.locating', { scanCount: locatingCount })}
          />
        )}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  card: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 10,
  },
  counter: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 76,
    paddingRight: spacing.sm,
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
  nextStop: { flex: 1, justifyContent: 'center', gap: 2 },
}));
