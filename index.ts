import { registerRootComponent } from 'expo';
import { createElement, Fragment, type ReactElement } from 'react';
import { App } from './App';
import { SchematicMap } from './src/components/map/SchematicMap';
import { AppSwitcherOverlay } from './src/platform/native/AppSwitcherOverlay';
import { createNativePlatform } from './src/platform/native/createNativePlatform';

const platform = createNativePlatform({ FallbackMapView: SchematicMap });

function NativeApp(): ReactElement {
  return createElement(
    Fragment,
    null,
    createElement(App, { platform }),
    createElement(AppSwitcherOverlay),
  );
}

registerRootComponent(NativeApp);
