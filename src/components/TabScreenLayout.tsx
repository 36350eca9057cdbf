import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, useTheme } from '../theme/theme';
import { Typography, CompactTextScope } from './Typography';
import { NotificationBell } from './NotificationBell';
import { ScreenBody } from './ScreenBody';
import type { ScreenBodyProps } from './ScreenBody';

interface TabScreenLayoutProps extends ScreenBodyProps {
  title: string;
  subtitle?: ReactNode;
  /** Placed before the notification bell. */
  headerActions?: ReactNode;
}

export function TabScreenLayout({
  title,
  subtitle,
  headerActions,
  ...bodyProps
}: TabScreenLayoutProps): ReactElement {
  const { colors, spacing } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <LinearGradient
        colors={[colors.accentSoft, colors.background]}
        style={[styles.header, { paddingTop: insets.top + spacing.md }]}
      >
        <View style={styles.titles}>
          <CompactTextScope>
            <Typography role="heading" variant="screenTitle" numberOfLines={1} adjustsFontSizeToFit>
              {title}
            </Typography>
            {typeof subtitle === 'string' ? (
              <Typography variant="small" weight="medium" color="secondary">
                {subtitle}
              </Typography>
            ) : (
              subtitle
            )}
          </CompactTextScope>
        </View>
        {headerActions}
        <NotificationBell />
      </LinearGradient>
      <ScreenBody {...bodyProps} topPadding={0} bottomInset={0} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1 },
}));
