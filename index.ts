import { registerRootComponent } from 'expo';
import { createElement, Fragment, type ReactElement } from 'react';
import { App } from './App';
import { SchematicMap } from './src/components/map/SchematicMap';
import { runBackgroundUpload } from './src/features/sync/backgroundUpload';
import { AppSwitcherOverlay } from './src/platform/native/AppSwitcherOverlay';
import { defineBackgroundTask } from './src/platform/native/backgroundTask';
import { createNativePlatform } from './src/platform/native/createNativePlatform';

const platform = createNativePlatform({ FallbackMapView: SchematicMap });
defineBackgroundTask((signal) => runBackgroundUpload(platform, signal));

function NativeApp(): ReactElement {
  return createElement(
    Fragment,
    null,
    createElement(App, { platform }),
    createElement(AppSwitcherOverlay),
  );
}

registerRootComponent(NativeApp);
