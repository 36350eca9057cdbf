import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';
import { App } from './App';
import { SchematicMap } from './src/components/map/SchematicMap';
import { createNativePlatform } from './src/platform/native/createNativePlatform';

const platform = createNativePlatform({ FallbackMapView: SchematicMap });

function NativeApp(): ReactElement {
  return createElement(App, { platform });
}

registerRootComponent(NativeApp);
