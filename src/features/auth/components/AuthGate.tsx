import { useEffect, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';
import { createAuthController } from '../../../services/auth/authController';
import { usePlatform } from '../../../store/PlatformContext';
import { LockScreen } from '../screens/LockScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { NightCityBackground } from './NightCityBackground';
import { SignedInProvider } from './SignedInProvider';

/** Mounts `children` only while a session is open, so a lock also removes sheets and the camera. */
export function AuthGate({ children }: { children: ReactNode }): ReactElement {
  const platform = usePlatform();
  const [controller] = useState(() => createAuthController(platform));
  const phase = useStore(controller.store, (state) => state.phase);

  useEffect(() => {
    void controller.start();
    return () => void controller.stop();
  }, [controller]);

  switch (phase.status) {
    case 'restoring':
      return <NightCityBackground />;
    case 'signed_out':
      return <SignInScreen controller={controller} />;
    case 'expired':
      return <SignInScreen controller={controller} expiredSession={phase} />;
    case 'locked':
      return <LockScreen controller={controller} lockedSession={phase} />;
    case 'signed_in':
      return (
        <SignedInProvider controller={controller} session={phase.session}>
          {children}
        </SignedInProvider>
      );
  }
}
