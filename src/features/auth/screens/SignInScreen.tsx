import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Typography, COMPACT_FONT_SCALE } from '../../../components/Typography';
import { Button } from '../../../components/Button';
import { Logo } from '../../../components/Logo';
import { useLanguage } from '../../../i18n/i18n';
import type { AuthController } from '../../../services/auth/authController';
import { AuthNotices } from '../components/AuthNotices';
import { AuthScreenLayout } from '../components/AuthScreenLayout';

export function SignInScreen({ controller }: { controller: AuthController }): ReactElement {
  const { t } = useTranslation(['auth', 'common', 'errors']);
  const language = useLanguage();
  const state = useStore(controller.store);
  return (
    <AuthScreenLayout
      description={t(
        state.phase.status === 'expired' ? 'errors:unauthenticated' : 'signIn.description',
      )}
      header={
        <>
          <Logo />
          <View>
            <Typography
              role="heading"
              variant="screenTitle"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              align="center"
            >
              {t('common:appName')}
            </Typography>
            <Typography variant="sectionLabel" color="secondary" align="center">
              {t('signIn.tagline')}
            </Typography>
          </View>
        </>
      }
    >
      <AuthNotices state={state} />
      <Button
        label={t('signIn.action')}
        icon="business-outline"
        loading={state.pendingAttempt !== null}
        onPress={() => void controller.signIn(language)}
        testID="sign-in-button"
      />
    </AuthScreenLayout>
  );
}
