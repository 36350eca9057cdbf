import '@expo/metro-runtime';
import './panel/base.css';
import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { runBackgroundUpload } from '../src/features/sync/backgroundUpload';
import { createDevPlatform } from './createDevPlatform';
import { DevApp } from './DevApp';
import { defineBackgroundTask } from './fakes/backgroundTask';
import { simulateFontScale } from './fakes/fontScale';
import { simulator } from './fakes/simulator';
import { SimulatorPage } from './panel/SimulatorPage';
import { SIGN_IN_REDIRECT_PATH } from './signInRedirect';

const wideWindowQuery = window.matchMedia('(min-width: 720px)');
const isFramed = window.parent !== window;

function mountApp(): void {
  const platform = createDevPlatform();
  defineBackgroundTask((signal) => runBackgroundUpload(platform, signal));
  window.simulator = simulator;
  simulateFontScale();
  document.body.classList.add('dev-app-window');
  document.body.classList.toggle('dev-framed', isFramed);
  registerRootComponent(() => <DevApp platform={platform} isFramed={isFramed} />);
}

if (window.location.pathname === SIGN_IN_REDIRECT_PATH) {
  maybeCompleteAuthSession();
} else if (isFramed) {
  mountApp();
} else {
  wideWindowQuery.addEventListener('change', () => window.location.reload());
  if (wideWindowQuery.matches) registerRootComponent(SimulatorPage);
  else mountApp();
}
