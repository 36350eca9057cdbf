import { useEffect, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';
import { createAuthController } from '../../../services/auth/authController';
import { OutboxSummariesContext } from '../../../store/OutboxSummariesContext';
import { usePlatform } from '../../../store/PlatformContext';
import { useUnsentReminder } from '../../../hooks/useUnsentReminder';
import { ChoosePinScreen } from '../screens/ChoosePinScreen';
import { LockScreen } from '../screens/LockScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { NightCityBackground } from './NightCityBackground';
import { SignedInProvider } from './SignedInProvider';

/** Mounts `children` only while a session is open, so a lock also removes sheets and the camera. */
export function AuthGate({ children }: { children: ReactNode }): ReactElement {
  const platform = usePlatform();
  const [controller] = useState(() => createAuthController(platform));
  const phase = useStore(controller.store, (state) => state.phase);
  useUnsentReminder(controller.outboxSummaries);

  useEffect(() => {
    void controller.start();
    return () => void controller.stop();
  }, [controller]);

  function renderPhase(): ReactElement {
    switch (phase.status) {
      case 'restoring':
        return <NightCityBackground />;
      case 'signed_out':
      case 'expired':
        return <SignInScreen controller={controller} />;
      case 'locked':
        return <LockScreen controller={controller} />;
      case 'signed_in':
        return (
          <SignedInProvider controller={controller} session={phase.session}>
            {phase.needsPin ? <ChoosePinScreen onClose={controller.finishPinSetup} /> : children}
          </SignedInProvider>
        );
    }
  }

  return (
    <OutboxSummariesContext value={controller.outboxSummaries}>
      {renderPhase()}
    </OutboxSummariesContext>
  );
}
