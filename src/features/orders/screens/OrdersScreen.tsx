import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { DraftResumeBanner } from '../../../components/DraftResumeBanner';
import { IconButton } from '../../../components/IconButton';
import { SyncBanner } from '../../../components/SyncBanner';
import { TabScreenLayout } from '../../../components/TabScreenLayout';
import { useFormatter } from '../../../i18n/useFormatter';
import { runInBackground } from '../../../services/tasks/failureLog';
import { useSettings } from '../../../store/sessionHooks';
import { useUserSession } from '../../../store/UserSessionProvider';
import { createThemedStyles } from '../../../theme/theme';
import { RoutePanes } from '../components/RoutePanes';

export function OrdersScreen(): ReactElement {
  const { t } = useTranslation(['orders', 'common']);
  const { today, formatLongDate } = useFormatter();
  const session = useUserSession();
  const styles = useStyles();
  const isMapVisible = useSettings((settings) => settings.isRouteMapVisible);
  return (
    <TabScreenLayout
      title={t('common:tabs.orders')}
      subtitle={formatLongDate(today)}
      scrollable={false}
      headerActions={
        <IconButton
          variant="round"
          icon={isMapVisible ? 'list-outline' : 'map-outline'}
          accessibilityLabel={t(isMapVisible ? 'map.showList' : 'map.show')}
          onPress={() => {
            Keyboard.dismiss();
            runInBackground(session.settings.updateSettings({ isRouteMapVisible: !isMapVisible }));
          }}
        />
      }
    >
      <SyncBanner style={styles.banner} />
      <DraftResumeBanner style={styles.banner} />
      <RoutePanes isMapVisible={isMapVisible} />
    </TabScreenLayout>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  banner: { marginHorizontal: spacing.md, marginBottom: 10 },
}));
