import { readFileSync } from 'node:fs';
import { createNetworkingModule } from './network-modules';
import type { PhoneState } from './phone-state';
import { listNoOpMethods, type Runtime } from './runtime';
import { WINDOW, type ViewTree } from './view-tree';

const FEATURE_FLAGS_PATH =
  'node_modules/react-native/ReactCommon/react/featureflags/ReactNativeFeatureFlagsDefaults.h';

const defineConstants = (constants: object) => ({ getConstants: () => constants });

export const getNetworkState = ({ isOnline }: PhoneState) => ({
  type: isOnline ? 'cellular' : 'none',
  isConnected: isOnline,
  details: {},
});

function createFeatureFlagsModule() {
  const flags = readFileSync(FEATURE_FLAGS_PATH, 'utf8').matchAll(
    /(\w+)\(\) override {\s+return (.+);/g,
  );
  return Object.fromEntries(
    Array.from(flags, ([, name, value]) => [name, () => JSON.parse(value)]),
  );
}

function createAsyncStorageModule({ asyncStorage }: PhoneState) {
  return {
    getAllKeys: (callback) => callback(null, [...asyncStorage.keys()]),
    multiGet(keys, callback) {
      const entries = keys.map((key) => [key, asyncStorage.get(key) ?? null]);
      callback(null, entries);
    },
    multiSet(entries, callback) {
      for (const [key, value] of entries) asyncStorage.set(key, value);
      callback(null);
    },
    multiRemove(keys, callback) {
      for (const key of keys) asyncStorage.delete(key);
      callback(null);
    },
  };
}

/** Worklets are accepted and never run, and each Animated animation ends at once. */
function createAnimationModules({ phone, global, createNativeModule }: Runtime) {
  const serializableKinds =
    'Array Boolean HostObject Initializer Map NonWorkletFunction Null Number Object RegExp Set String Undefined Worklet';
  const handleFactories = [
    ...serializableKinds.split(' ').map((kind) => `createSerializable${kind}`),
    'createShareable',
    'createSynchronizable',
    'getUIRuntimeHolder',
    'getUISchedulerHolder',
  ].map((name) => [name, () => ({})]);
  const defineInstaller = (globalName: string, members: object) => ({
    ...listNoOpMethods('start'),
    installTurboModule() {
      global[globalName] = createNativeModule(globalName, members);
      return true;
    },
  });
  return {
    WorkletsModule: defineInstaller('__workletsModuleProxy', {
      ...Object.fromEntries(handleFactories),
      ...listNoOpMethods(
        'getStaticFeatureFlag',
        'setDynamicFeatureFlag',
        'loadUnpackers',
        'scheduleOnUI',
        'runOnUISync',
      ),
    }),
    ReanimatedModule: defineInstaller('__reanimatedModuleProxy', {
      ...listNoOpMethods(
        'getStaticFeatureFlag',
        'setDynamicFeatureFlag',
        'registerEventHandler',
        'unregisterEventHandler',
      ),
    }),
    [phone.platformName === 'ios' ? 'NativeAnimatedTurboModule' : 'NativeAnimatedModule']: {
      queueAndExecuteBatchedOperations: undefined,
      startAnimatingNode: (_id, _tag, { toValue }, onEnd) =>
        global.setTimeout(() => onEnd({ finished: true, value: toValue })),
      ...listNoOpMethods(
        'addAnimatedEventToView removeAnimatedEventFromView',
        'connectAnimatedNodes disconnectAnimatedNodes',
        'connectAnimatedNodeToView disconnectAnimatedNodeFromView restoreDefaultValues',
        'createAnimatedNode dropAnimatedNode getValue setAnimatedNodeValue stopAnimation',
        'startListeningToAnimatedNodeValue stopListeningToAnimatedNodeValue',
        'startOperationBatch finishOperationBatch',
      ),
    },
    RNGestureHandlerModule: {
      install: () => true,
      ...listNoOpMethods(
        'createGestureHandler',
        'attachGestureHandler',
        'updateGestureHandler',
        'dropGestureHandler',
        'flushOperations',
      ),
    },
  };
}

function createPlatformModules({ phone }: Runtime) {
  const linkingModule = { getInitialURL: async () => null };
  const reportDisabled = (callback) => callback(false);
  if (phone.platformName === 'ios') {
    return {
      LinkingManager: linkingModule,
      KeyboardObserver: {},
      AccessibilityManager: {
        getCurrentVoiceOverState: reportDisabled,
        getCurrentReduceMotionState: reportDisabled,
        ...listNoOpMethods('announceForAccessibility'),
      },
    };
  }
  return {
    IntentAndroid: linkingModule,
    DeviceEventManager: {},
    SoundManager: listNoOpMethods('playTouchSound'),
    AccessibilityInfo: {
      isTouchExplorationEnabled: reportDisabled,
      isReduceMotionEnabled: reportDisabled,
      ...listNoOpMethods('announceForAccessibility'),
    },
    RNCDatePicker: {},
    RNCTimePicker: {},
    RNCMaterialDatePicker: {},
    RNCMaterialTimePicker: {},
  };
}

/** The modules of React Native and of the libraries that are not Expo modules. */
export function createTurboModules(runtime: Runtime, viewTree: ViewTree, isHeadless: boolean) {
  const { phone } = runtime;
  const initialAppState = isHeadless ? 'background' : 'active';
  const membersByModuleName = {
    PlatformConstants: defineConstants({
      Version: 34,
      osVersion: '27.0',
      reactNativeVersion: { major: 0, minor: 86, patch: 3 },
    }),
    DeviceInfo: defineConstants({
      Dimensions: { window: WINDOW, screen: WINDOW },
      isEdgeToEdge: true,
    }),
    SourceCode: defineConstants({ scriptURL: 'file:///app/main.jsbundle' }),
    AppState: {
      ...defineConstants({ initialAppState }),
      getCurrentAppState: (callback) => callback({ app_state: initialAppState }),
    },
    I18nManager: defineConstants({ isRTL: false }),
    StatusBarManager: {
      ...defineConstants({ HEIGHT: 24 }),
      ...listNoOpMethods(
        'setStyle setHidden setColor setTranslucent',
        'setNetworkActivityIndicatorVisible',
      ),
    },
    Appearance: { getColorScheme: () => 'light', ...listNoOpMethods('setColorScheme') },
    ExceptionsManager: {
      reportException: ({ message }) => phone.recordFault(`Reported exception: ${message}`),
    },
    NativeMicrotasksCxx: {
      queueMicrotask: (callback) => queueMicrotask(() => runtime.invokeCallback(callback)),
    },
    NativeReactNativeFeatureFlagsCxx: createFeatureFlagsModule(),
    NativeDOMCxx: viewTree.domModule,
    Networking: createNetworkingModule(runtime),
    BlobModule: {
      ...defineConstants({ BLOB_URI_SCHEME: 'blob' }),
      ...listNoOpMethods('addNetworkingHandler', 'createFromParts'),
    },
    ImageLoader: {},
    RNSModule: {},
    RNMapsAirModule: {},
    RNCAsyncStorage: createAsyncStorageModule(phone),
    RNCNetInfo: {
      getCurrentState: async () => getNetworkState(phone),
      ...listNoOpMethods('configure'),
    },
    RNCSafeAreaContext: defineConstants({
      initialWindowMetrics: {
        frame: { x: 0, y: 0, ...WINDOW },
        insets: { top: 24, right: 0, bottom: 24, left: 0 },
      },
    }),
    ...createAnimationModules(runtime),
    ...createPlatformModules(runtime),
  };
  return Object.fromEntries(
    Object.entries(membersByModuleName).map(([name, members]) => [
      name,
      runtime.createNativeModule(name, {
        ...listNoOpMethods('addListener', 'removeListeners'),
        ...members,
      }),
    ]),
  );
}
