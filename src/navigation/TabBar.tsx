import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Typography } from '../components/Typography';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { createThemedStyles } from '../theme/theme';

const TABS = {
  Orders: { labelKey: 'tabs.orders', icon: 'receipt' },
  History: { labelKey: 'tabs.history', icon: 'time' },
  Scan: { labelKey: 'tabs.scan', icon: 'scan' },
  Productivity: { labelKey: 'tabs.productivity', icon: 'stats-chart' },
  Dashboard: { labelKey: 'tabs.dashboard', icon: 'speedometer' },
  Team: { labelKey: 'tabs.team', icon: 'people' },
  Review: { labelKey: 'tabs.review', icon: 'shield-checkmark' },
  Settings: { labelKey: 'tabs.settings', icon: 'settings' },
} as const;
type TabName = keyof typeof TABS;

// Five labels fit across 320 points only up to this scale.
const MAX_LABEL_SCALE = 1.15;

function TabButton({
  name,
  isSelected,
  onPress,
}: {
  name: TabName;
  isSelected: boolean;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { labelKey, icon } = TABS[name];
  const isScan = name === 'Scan';
  const color = isSelected ? 'accent' : 'secondary';
  return (
    <Touchable
      role="tab"
      aria-label={t(labelKey)}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={t(labelKey)}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.iconArea, isScan && styles.scanPill]}>
        <Icon
          name={isSelected ? icon : `${icon}-outline`}
          size={isScan ? 20 : 24}
          color={isScan ? 'onAccent' : color}
        />
      </View>
      <Typography
        variant="badge"
        weight="semibold"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {t(labelKey)}
      </Typography>
    </Touchable>
  );
}

function RouteTabButton({
  route,
  navigation,
  isSelected,
}: {
  route: BottomTabBarProps['state']['routes'][number];
  navigation: BottomTabBarProps['navigation'];
  isSelected: boolean;
}): ReactElement {
  function handlePress(): void {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
  }
  return <TabButton name={route.name as TabName} isSelected={isSelected} onPress={handlePress} />;
}

/** With `onScanPress`, a Scan pill sits between the two halves of the tabs. */
export function TabBar({
  state,
  navigation,
  insets,
  onScanPress,
}: BottomTabBarProps & { onScanPress?: () => void }): ReactElement {
  const styles = useStyles();
  const buttons = state.routes.map((route, index) => (
    <RouteTabButton
      key={route.key}
      route={route}
      navigation={navigation}
      isSelected={index === state.index}
    />
  ));
  const centerIndex = buttons.length / 2;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View style={styles.half}>{buttons.slice(0, centerIndex)}</View>
      {onScanPress && (
        <View style={styles.center}>
          <TabButton name="Scan" isSelected={false} onPress={onScanPress} />
        </View>
      )}
      <View style={styles.half}>{buttons.slice(centerIndex)}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  half: { flex: 1, flexDirection: 'row' },
  center: { minWidth: '18%' },
  // Tabs grow from their content's width, so that a long label takes room from its neighbour.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    gap: 1,
    paddingVertical: spacing.xs,
  },
  iconArea: { minWidth: 40, height: 30, alignItems: 'center', justifyContent: 'center' },
  scanPill: { width: 48, borderRadius: radii.pill, backgroundColor: colors.accent },
}));
