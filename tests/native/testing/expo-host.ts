import { randomUUID } from 'node:crypto';
import type { ExpoDeclarations } from './expo-declarations';
import { EventEmitter, SharedObject } from './expo-objects';
import type { Runtime } from './runtime';

const isMethodName = (name: string) => /^[a-z]/.test(name);

/**
 * Returns `globalThis.expo`. It exposes a listed module or method only when the platform's native
 * source declares it, so that a call which exists only on the other platform fails here too.
 */
export function createExpoHost(
  runtime: Runtime,
  declarations: ExpoDeclarations[],
  membersByModuleName: Record<string, object>,
) {
  const findDeclarations = (moduleName: string) =>
    declarations.find(({ moduleNames }) => moduleNames.includes(moduleName)) ??
    declarations.find(({ quotedNames }) => quotedNames.has(moduleName));

  const modules: Record<string, EventEmitter> = {};
  for (const moduleName of new Set([
    ...declarations.flatMap(({ moduleNames }) => moduleNames),
    ...Object.keys(membersByModuleName),
  ])) {
    const quotedNames = findDeclarations(moduleName)?.quotedNames;
    if (!quotedNames) continue;
    const members = Object.entries(membersByModuleName[moduleName] ?? {}).filter(
      ([name]) => !isMethodName(name) || quotedNames.has(name),
    );
    modules[moduleName] = runtime.createNativeModule(
      moduleName,
      Object.assign(
        new EventEmitter(),
        { __expo_module_name__: moduleName, ViewPrototypes: {} },
        Object.fromEntries(members),
      ),
      (name) => isMethodName(name) && quotedNames.has(name),
    );
  }

  return {
    modules,
    EventEmitter,
    SharedObject,
    SharedRef: class extends SharedObject {},
    NativeModule: class extends EventEmitter {},
    uuidv4: randomUUID,
    getViewConfig(moduleName: string) {
      const { quotedNames, viewPropNames } = findDeclarations(moduleName)!;
      const eventNames = [...quotedNames].filter((name) => /^on[A-Z]/.test(name));
      return {
        validAttributes: Object.fromEntries([...viewPropNames].map((name) => [name, true])),
        directEventTypes: Object.fromEntries(
          eventNames.map((name) => [name.replace('on', 'top'), { registrationName: name }]),
        ),
      };
    },
  };
}
