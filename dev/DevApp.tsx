import type { ReactElement } from 'react';
import { App } from '../App';
import type { Platform } from '../src/platform/platform';
import { trackScreen, trackSession } from './fakes/courierRoute';
import { simulator } from './fakes/simulator';
import { PanelDrawer } from './panel/PanelDrawer';
import { SingleTabGate } from './panel/SingleTabGate';
import { SystemBanner } from './panel/SystemBanner';
import './panel/app-window.css';

export function DevApp({
  platform,
  isFramed,
}: {
  platform: Platform;
  isFramed: boolean;
}): ReactElement {
  return (
    <SingleTabGate>
      <App platform={platform} onSessionChange={trackSession} onRouteChange={trackScreen} />
      <SystemBanner />
      {!isFramed && <PanelDrawer simulator={simulator} />}
    </SingleTabGate>
  );
}
