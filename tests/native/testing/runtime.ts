import { types } from 'node:util';
import { constants, createContext } from 'node:vm';
import hermesSupport from '../../../scripts/hermes-support.json';
import type { PhoneState } from './phone-state';

const FRAME_INTERVAL_MS = 16;
const IDLE_DELAY_MS = 100;
const ERROR_LOG_LEVEL = 3;
// The app logs a failure that it survives as a warning, also when its cause is a programming error.
const PROGRAMMING_ERROR = /TypeError|ReferenceError|RangeError|SyntaxError|UnavailabilityError/;

function removeUnsupportedBuiltIns(global) {
  for (const path of hermesSupport.missingBuiltIns) {
    const names = path.split('.');
    const propertyName = names.pop()!;
    delete names.reduce((owner, name) => owner[name], global)[propertyName];
  }
  for (const name of Object.getOwnPropertyNames(global.Intl)) {
    if (!hermesSupport.intlMembers.includes(name)) delete global.Intl[name];
  }
}

/** One app process: a JavaScript realm with Hermes's built-ins and React Native's host functions. */
export function createRuntime(phone: PhoneState) {
  // A contextified global would break React Native's lazily defined globals.
  const global = createContext(constants.DONT_CONTEXTIFY);
  const lifetime = new AbortController();
  const timerById = new Map<number, NodeJS.Timeout>();
  const pendingCalls = new Set<Promise<unknown>>();
  let lastTimerId = 0;

  /** Runs a callback into the app, unless the process has ended. */
  function invokeCallback(callback: () => void) {
    if (lifetime.signal.aborted) return;
    try {
      callback();
    } catch (error) {
      phone.recordFault(`Uncaught exception: ${error.stack}`);
    }
  }

  function createTimerFunction(startTimer: typeof setTimeout) {
    return (callback, delayMs = 0, ...parameters) => {
      if (lifetime.signal.aborted) return 0;
      const timer = startTimer(invokeCallback, delayMs, () => callback(...parameters));
      timerById.set(++lastTimerId, timer);
      return lastTimerId;
    };
  }
  const clearTimer = (timerId: number) => clearTimeout(timerById.get(timerId));

  function trackCall<Result>(call: Promise<Result>) {
    pendingCalls.add(call);
    // The delay covers the gap before the app's next call or render.
    return call.finally(() => setTimeout(() => pendingCalls.delete(call), IDLE_DELAY_MS));
  }

  /** As on a phone, an asynchronous native call settles in a later task, or never after a kill. */
  function deferAsyncMethods(owner: object) {
    for (const [name, { value }] of Object.entries(Object.getOwnPropertyDescriptors(owner))) {
      if (types.isAsyncFunction(value)) {
        owner[name] = function (...parameters) {
          return new global.Promise((resolve, reject) =>
            trackCall(value.apply(this, parameters)).then(
              (result) => setImmediate(invokeCallback, () => resolve(result)),
              (error) =>
                setImmediate(invokeCallback, () => reject(new global.Error(String(error)))),
            ),
          );
        };
      } else if (/^[A-Z]/.test(name) && value?.prototype) {
        deferAsyncMethods(value.prototype);
      }
    }
  }

  removeUnsupportedBuiltIns(global);
  Object.assign(global, {
    setTimeout: createTimerFunction(setTimeout),
    setInterval: createTimerFunction(setInterval),
    clearTimeout: clearTimer,
    clearInterval: clearTimer,
    requestAnimationFrame: (callback) =>
      global.setTimeout(() => callback(performance.now()), FRAME_INTERVAL_MS),
    cancelAnimationFrame: clearTimer,
    nativePerformanceNow: () => performance.now(),
    nativeLoggingHook(message: string, level: number) {
      if (level >= ERROR_LOG_LEVEL || PROGRAMMING_ERROR.test(message)) {
        phone.recordFault(`Logged error: ${message}`);
      }
    },
    Date: new Proxy(global.Date, {
      construct: (target, parameters, newTarget) =>
        Reflect.construct(
          target,
          parameters.length > 0 ? parameters : [phone.getTimeMs()],
          newTarget,
        ),
      get: (target, name) => (name === 'now' ? phone.getTimeMs : target[name]),
    }),
    TextEncoder: class {
      encode = (text = '') => global.Uint8Array.from(Buffer.from(text));
    },
    atob,
    btoa,
    // Node reports an unhandled rejection in this realm to Vitest, which fails the run.
    HermesInternal: { hasPromise: () => true, enablePromiseRejectionTracker() {} },
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
  });

  return {
    phone,
    global,
    signal: lifetime.signal,
    invokeCallback,
    trackCall,
    isIdle: () => pendingCalls.size === 0,
    emitDeviceEvent: (name: string, payload: unknown) =>
      invokeCallback(() => global.__rctDeviceEventEmitter.emit(name, payload)),

    /**
     * Returns `members` as a native module. A name that passes `isDeclared` and is not among them
     * reads as a method whose call is a fault. Any other name is absent.
     */
    createNativeModule<Members extends object>(
      moduleName: string,
      members: Members,
      isDeclared = (name: string) => /^[a-z]/.test(name) && name !== 'then',
    ) {
      deferAsyncMethods(members);
      return new Proxy(members, {
        get(target, name) {
          if (typeof name !== 'string' || name in target || !isDeclared(name)) return target[name];
          return () => void phone.recordFault(`Unlisted native method: ${moduleName}.${name}`);
        },
      });
    },

    kill() {
      lifetime.abort();
      timerById.forEach(clearTimeout);
    },
  };
}
export type Runtime = ReturnType<typeof createRuntime>;

/** Lists native methods whose effect no test observes. Spaces also separate the names. */
export function listNoOpMethods(...names: string[]) {
  return Object.fromEntries(
    names
      .join(' ')
      .split(' ')
      .map((name) => [name, name.endsWith('Async') ? async () => {} : () => {}]),
  );
}
