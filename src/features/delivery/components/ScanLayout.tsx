import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Typography, CompactTextScope } from '../../../components/Typography';
import { IconButton } from '../../../components/IconButton';
import { ThemedStatusBar } from '../../../components/ThemedStatusBar';
import { createThemedStyles, selectTheme, ThemeContext, useTheme } from '../../../theme/theme';

interface ScanLayoutProps {
  title: string;
  subtitle?: string;
  /** Shown below the title. */
  status?: ReactNode;
  /** True over the camera preview, where everything takes the dark theme. */
  isOverlay: boolean;
  /** Drawn behind the rest. */
  preview?: ReactNode;
  headerAction?: ReactNode;
  /** The controls, at the bottom within thumb reach. */
  panel?: ReactNode;
  children: ReactNode;
}

export function ScanLayout({
  title,
  subtitle,
  status,
  isOverlay,
  preview,
  headerAction,
  panel,
  children,
}: ScanLayoutProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { scanner, spacing } = theme;
  return (
    <ThemeContext value={isOverlay ? selectTheme('dark', 'courier') : theme}>
      {isFocused && <ThemedStatusBar />}
      <CompactTextScope>
        <View
          style={[
            styles.screen,
            isOverlay && styles.overlayScreen,
            { paddingBottom: insets.bottom + spacing.sm },
          ]}
        >
          {preview}
          <View
            style={[
              styles.header,
              isOverlay && styles.overlaySurface,
              { paddingTop: insets.top + spacing.xs },
            ]}
          >
            <IconButton
              icon="close"
              variant={isOverlay ? 'overlay' : 'round'}
              accessibilityLabel={t('actions.close')}
              onPress={navigation.goBack}
            />
            <View style={styles.titles}>
              <Typography
                role="heading"
                variant="barTitle"
                align="center"
                color={isOverlay ? scanner.text : 'text'}
              >
                {title}
              </Typography>
              {subtitle !== undefined && (
                <Typography
                  variant="footnote"
                  align="center"
                  color={isOverlay ? scanner.textSecondary : 'secondary'}
                >
                  {subtitle}
                </Typography>
              )}
              {Boolean(status) && <View style={styles.status}>{status}</View>}
            </View>
            <View style={styles.headerAction}>{headerAction}</View>
          </View>
          {/* The ring field always has the focus, and by default a first tap would only blur it. */}
          <ScrollView
            keyboardShouldPersistTaps="always"
            tabIndex={0}
            style={styles.stage}
            contentContainerStyle={styles.stageContent}
          >
            {children}
          </ScrollView>
          {Boolean(panel) && (
            <ScrollView
              keyboardShouldPersistTaps="always"
              alwaysBounceVertical={false}
              style={[styles.panel, isOverlay && styles.overlaySurface]}
              contentContainerStyle={styles.panelContent}
            >
              {panel}
            </ScrollView>
          )}
        </View>
      </CompactTextScope>
    </ThemeContext>
  );
}

const useStyles = createThemedStyles(({ colors, radii, scanner, sizes, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  overlayScreen: { backgroundColor: scanner.background },
  overlaySurface: { backgroundColor: scanner.panel, borderColor: scanner.track },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.xs,
  },
  titles: { flex: 1 },
  status: { alignSelf: 'center' },
  headerAction: { minWidth: sizes.touchTarget },
  stage: { flex: 1 },
  stageContent: {
    flexGrow: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  panel: {
    flexGrow: 0,
    maxHeight: '50%',
    marginHorizontal: spacing.md,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  panelContent: { gap: 10, padding: spacing.sm },
}));
