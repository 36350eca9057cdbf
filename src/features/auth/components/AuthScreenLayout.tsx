import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Typography } from '../../../components/Typography';
import { usePlatform } from '../../../store/PlatformContext';
import { createThemedStyles, useTheme } from '../../../theme/theme';
import { LanguageSwitch } from './LanguageSwitch';
import { NightCityBackground } from './NightCityBackground';
import { RouteArtwork } from './RouteArtwork';

interface AuthScreenLayoutProps {
  header: ReactNode;
  description: string;
  children: ReactNode;
}

export function AuthScreenLayout({
  header,
  description,
  children,
}: AuthScreenLayoutProps): ReactElement {
  const { t } = useTranslation('auth');
  const { appVersion } = usePlatform();
  const theme = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <NightCityBackground>
      <KeyboardAvoidingView behavior="padding" style={styles.keyboardArea}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          style={{ marginTop: insets.top, marginBottom: insets.bottom }}
          contentContainerStyle={styles.scrollContent}
        >
          <RouteArtwork bottom={theme.sizes.touchTarget} />
          <View style={styles.body}>
            <View style={styles.card}>
              <View style={styles.header}>{header}</View>
              <Typography color="secondary" align="center" style={styles.description}>
                {description}
              </Typography>
              {children}
            </View>
          </View>
          <View style={styles.footer}>
            <LanguageSwitch />
            <Typography variant="footnote" color={theme.signIn.textSecondary}>
              {t('version', { version: appVersion })}
            </Typography>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </NightCityBackground>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  keyboardArea: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  body: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: spacing.md,
    paddingBottom: spacing.xxl,
    paddingHorizontal: '6%',
  },
  card: {
    width: '100%',
    maxWidth: 400,
    gap: spacing.sm,
    padding: spacing.xl,
    borderWidth: 1,
    borderRadius: radii.xl,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.overlay,
  },
  header: { alignItems: 'center', gap: spacing.xs },
  description: { marginBottom: spacing.xxs },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: '6%',
  },
}));
