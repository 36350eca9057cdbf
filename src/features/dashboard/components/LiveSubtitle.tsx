import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Typography } from '../../../components/Typography';
import { useFormatter } from '../../../i18n/useFormatter';
import { useProfile, useSyncStatus } from '../../../store/sessionHooks';
import { createThemedStyles, useTheme } from '../../../theme/theme';
import type { DashboardScope } from '../hooks/useDashboardQueries';

/** `scope` is omitted for a view that has no period. */
export function LiveSubtitle({ scope }: { scope?: DashboardScope }): ReactElement {
  const { t } = useTranslation('dashboard');
  const { formatDateRange } = useFormatter();
  const { tones } = useTheme();
  const styles = useStyles();
  const { zones, readOnly } = useProfile();
  const isLive = useSyncStatus(({ isOnline, isPushConnected }) => isOnline && isPushConnected);
  const parts = [
    t(isLive ? 'live' : 'notLive'),
    zones.find(({ id }) => id === scope?.zoneId)?.name ?? t('zoneCount', { count: zones.length }),
    scope && formatDateRange(scope.dateRange),
    readOnly && t('readOnly'),
  ];
  return (
    <View style={styles.row}>
      <View
        style={[styles.dot, { backgroundColor: tones[isLive ? 'success' : 'neutral'].solid }]}
      />
      <Typography
        variant="small"
        weight="medium"
        color="secondary"
        numberOfLines={2}
        style={styles.text}
      >
        {parts.filter(Boolean).join(' · ')}
      </Typography>
    </View>
  );
}

const useStyles = createThemedStyles(({ radii }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 10, height: 10, borderRadius: radii.pill },
  text: { flexShrink: 1 },
}));
