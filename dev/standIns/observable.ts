import { createEmitter, type Unsubscribe } from '@/utils/emitter';
import { useSyncExternalStore } from 'react';

export interface Observable<Value> {
  readonly getValue: () => Value;
  readonly setValue: (value: Value) => void;
  readonly subscribe: (listener: (value: Value) => void) => Unsubscribe;
}

export function createObservable<Value>(initialValue: Value): Observable<Value> {
  const { emit, subscribe } = createEmitter<Value>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    setValue: (value) => {
      currentValue = value;
      emit(value);
    },
    subscribe,
  };
}

/** Returns an observable that is kept as JSON under `key` in localStorage. */
export function createPersistentObservable<Value>(key: string, defaultValue: Value): Observable<Value> {
  const json = localStorage.getItem(key);
  const observable = createObservable<Value>(json === null ? defaultValue : JSON.parse(json));
  observable.subscribe((value) => localStorage.setItem(key, JSON.stringify(value)));
  return observable;
}

export function useObservable<Value>({ subscribe, getValue }: Observable<Value>): Value {
  return useSyncExternalStore(subscribe, getValue);
}
