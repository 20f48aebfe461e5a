export function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: (value: Value) => listeners.forEach((listener) => listener(value)),
    hasListeners: () => listeners.size > 0,
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/** An emitter that keeps the last value emitted while it had no listener, and passes it to the next listener. */
export function createBufferedEmitter<Value>() {
  const emitter = createEmitter<Value>();
  let bufferedValue: Value | undefined;
  return {
    emit(value: Value) {
      if (emitter.hasListeners()) emitter.emit(value);
      else bufferedValue = value;
    },
    subscribe(listener: (value: Value) => void) {
      if (bufferedValue !== undefined) listener(bufferedValue);
      bufferedValue = undefined;
      return emitter.subscribe(listener);
    },
  };
}
