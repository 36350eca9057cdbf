import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Logo } from '../../src/components/Logo';
import { FONT_ASSETS } from '../../src/theme/fontAssets';
import { eraseStalePhone } from '../fakes/phoneStorage';
import { getSecondOriginUrl } from './secondOrigin';

const LOCK_NAME = 'constancia-app';
// A reloading page can hold the lock for a moment longer.
const MESSAGE_DELAY_MS = 700;

function SecondTabMessage(): ReactElement {
  useFonts(FONT_ASSETS);
  return (
    <main className="dev-ui dev-message">
      <Logo size={64} />
      <h1>Constancia is open in another tab</h1>
      <p>
        Only one tab can use this phone’s database. Close the other tab to continue here, or open a
        second phone to try a courier and a supervisor side by side.
      </p>
      <a className="dev-button dev-primary" href={getSecondOriginUrl()} target="_top">
        Open a second phone
      </a>
    </main>
  );
}

/** Mounts `children` in one tab per origin, because only one can open the SQLite files. */
export function SingleTabGate({ children }: { children: ReactNode }): ReactNode {
  const [hasLock, setHasLock] = useState(false);
  const [isMessageDue, setIsMessageDue] = useState(false);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const timer = setTimeout(() => setIsMessageDue(true), MESSAGE_DELAY_MS);
    void navigator.locks.request(LOCK_NAME, async () => {
      if (signal.aborted) return;
      clearTimeout(timer);
      await eraseStalePhone().catch(console.error);
      setHasLock(true);
      await new Promise((resolve) => signal.addEventListener('abort', resolve));
    });
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, []);

  if (hasLock) return children;
  return isMessageDue && <SecondTabMessage />;
}
