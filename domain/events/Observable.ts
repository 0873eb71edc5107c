export type Unsubscribe = () => void;

export interface Emitter<Event> {
  emit(event: Event): void;
  subscribe(listener: (event: Event) => void): Unsubscribe;
}

/** A value outside Redux. Screens read it with useObservable. */
export interface Observable<Value> {
  getValue(): Value;
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

export interface WritableObservable<Value> extends Observable<Value> {
  setValue(value: Value): void;
}

export function createEmitter<Event = void>(): Emitter<Event> {
  // Replaced on each change, so a listener may unsubscribe during emit.
  let listeners: ((event: Event) => void)[] = [];
  return {
    emit(event) {
      listeners.forEach(listener => listener(event));
    },
    subscribe(listener) {
      listeners = [...listeners, listener];
      return () => {
        listeners = listeners.filter(other => other !== listener);
      };
    },
  };
}

export function createObservable<Value>(
  initialValue: Value,
): WritableObservable<Value> {
  const emitter = createEmitter<Value>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    subscribe: emitter.subscribe,
    setValue(value) {
      if (value !== currentValue) {
        currentValue = value;
        emitter.emit(value);
      }
    },
  };
}
