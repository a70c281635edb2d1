/** A typed emitter: `Events` maps each event's name to its payload. */
export function createEventEmitter<Events>() {
  const listeners: { [Name in keyof Events]?: Set<(payload: Events[Name]) => void> } = {};
  return {
    on<Name extends keyof Events>(name: Name, listener: (payload: Events[Name]) => void) {
      (listeners[name] ??= new Set()).add(listener);
      return () => void listeners[name]?.delete(listener);
    },
    emit<Name extends keyof Events>(name: Name, payload: Events[Name]): void {
      listeners[name]?.forEach((listener) => listener(payload));
    },
  };
}
