import { randomUUID } from 'node:crypto';
import { createCameraModules } from './camera-modules';
import { createDeviceModules, TASK_EVENT_NAME } from './device-modules';
import { listExpoDeclarations } from './expo-declarations';
import { createExpoHost } from './expo-host';
import { compileBundle, type PlatformName } from './native-export';
import { createFetchModule } from './network-modules';
import type { PhoneState } from './phone-state';
import { createRuntime } from './runtime';
import { createStorageModules } from './storage-modules';
import { createTurboModules, getNetworkState } from './turbo-modules';
import { createUserInput } from './user-input';
import { createViewTree } from './view-tree';

const TASK_RESULT_NAMES = { 1: 'success', 2: 'failed' };

/** Apple Maps' circles and lines reach Fabric through its interoperability layer. */
function listLegacyViewConfigs(platformName: PlatformName) {
  const viewNames = platformName === 'ios' ? ['AIRMapCircle', 'AIRMapPolyline'] : [];
  return Object.fromEntries(viewNames.map((name) => [name, { NativeProps: {} }]));
}

export const loadBuild = (platformName: PlatformName) => ({
  bundle: compileBundle(platformName),
  expoDeclarations: listExpoDeclarations(platformName),
});
export type Build = ReturnType<typeof loadBuild>;

export interface LaunchOptions {
  /** The system starts the process for the background task, with no screen. */
  isHeadless?: boolean;
  /** A link that Android passes to a recreated activity before JavaScript runs. */
  initialUrl?: string;
}

/** Runs the production bundle in a new process of `phone`. Only the native side is replaced. */
export function launchApp(build: Build, phone: PhoneState, options: LaunchOptions = {}) {
  const { isHeadless = false, initialUrl = null } = options;
  const runtime = createRuntime(phone);
  const { global, emitDeviceEvent } = runtime;
  const viewTree = createViewTree(runtime);
  const userInput = createUserInput(phone, viewTree);
  const taskResults: number[] = [];

  Object.assign(global, {
    nativeFabricUIManager: viewTree.uiManager,
    nativeModuleProxy: createTurboModules(runtime, viewTree, isHeadless),
    __nativeComponentRegistry__hasComponent: () => true,
    RN$LegacyInterop_UIManager_getConstants: () => listLegacyViewConfigs(phone.platformName),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    expo: createExpoHost(runtime, build.expoDeclarations, {
      ExpoLinking: { getLinkingURL: () => initialUrl },
      ExpoFetchModule: createFetchModule(runtime),
      ...createStorageModules(runtime),
      ...createCameraModules(runtime),
      ...createDeviceModules(runtime, (result) => taskResults.push(result)),
    }),
  });
  runtime.invokeCallback(() => {
    build.bundle.runInContext(global, { displayErrors: false });
    if (isHeadless) return;
    global.RN$AppRegistry.runApplication('main', { rootTag: 1, initialProps: {}, fabric: true });
  });

  return {
    ...userInput,
    global,
    kill: runtime.kill,

    /** Waits until the app has no request or other native call in progress. */
    async waitForIdle() {
      await runtime.trackCall(Promise.resolve());
      await userInput.waitUntil('idle', runtime.isIdle);
    },

    setForeground: (isForeground: boolean) =>
      emitDeviceEvent('appStateDidChange', { app_state: isForeground ? 'active' : 'background' }),

    setOnline(isOnline: boolean) {
      phone.isOnline = isOnline;
      emitDeviceEvent('netInfo.networkStatusDidChange', getNetworkState(phone));
    },

    /** Starts the task that the app has registered, as the system's scheduler does. */
    async runBackgroundTask() {
      const [taskName] = phone.optionsByTaskName.keys();
      const executionInfo = { taskName, eventId: randomUUID() };
      global.expo.modules.ExpoTaskManager.emit(TASK_EVENT_NAME, { data: {}, executionInfo });
      return TASK_RESULT_NAMES[await userInput.waitUntil('task result', () => taskResults.shift())];
    },
  };
}
export type AppProcess = ReturnType<typeof launchApp>;
