type Listener = (...parameters: unknown[]) => void;

/** The base classes that expo-modules-core implements in C++. */
export class EventEmitter {
  listenersByEvent: Record<string, Set<Listener>> = {};

  addListener(eventName: string, listener: Listener) {
    (this.listenersByEvent[eventName] ??= new Set()).add(listener);
    return { remove: () => this.removeListener(eventName, listener) };
  }

  removeListener(eventName: string, listener: Listener) {
    this.listenersByEvent[eventName]?.delete(listener);
  }

  emit(eventName: string, ...parameters: unknown[]) {
    for (const listener of [...(this.listenersByEvent[eventName] ?? [])]) listener(...parameters);
  }
}

export class SharedObject extends EventEmitter {
  release() {}
}
