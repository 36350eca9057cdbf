import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { displayToast } from '../../../store/toast';
import { useLanguage } from '../../../i18n/i18n';
import type { AuthController } from '../../../services/auth/authController';
import type { UserSession } from '../../../services/session/userSession';
import { ActivityContext, useTouchObserver } from '../../../store/ActivityContext';
import { AuthContext, type AuthActions } from '../../../store/AuthContext';
import { UserSessionProvider } from '../../../store/UserSessionProvider';
import { useLockWarning } from '../hooks/useLockWarning';

interface SignedInProviderProps {
  controller: AuthController;
  session: UserSession;
  children: ReactNode;
}

function TouchObserver({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.root} onStartShouldSetResponderCapture={useTouchObserver()}>
      {children}
    </View>
  );
}

export function SignedInProvider({
  controller,
  session,
  children,
}: SignedInProviderProps): ReactElement {
  const { t } = useTranslation('auth');
  const language = useLanguage();
  const isSigningIn = useStore(controller.store, (state) => state.pendingAttempt === 'sign_in');
  const isLockImminent = useStore(controller.store, (state) => state.isLockImminent);
  useLockWarning(controller, session);

  const actions: AuthActions = {
    isSigningIn,
    isLockImminent,
    choosePin: controller.choosePin,
    signOut: () => void controller.signOut(),
    signIn: () =>
      void controller.signIn(language).then(() => {
        const { failure } = controller.store.getState();
        if (failure) displayToast({ tone: 'danger', title: t(`failure.${failure}`) });
      }),
  };

  return (
    <AuthContext value={actions}>
      <ActivityContext value={controller.recordActivity}>
        <UserSessionProvider session={session}>
          <TouchObserver>{children}</TouchObserver>
        </UserSessionProvider>
      </ActivityContext>
    </AuthContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
