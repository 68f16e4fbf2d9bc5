export function createListeners<Values extends unknown[] = []>() {
  const listeners = new Set<(...values: Values) => void>();
  return {
    add(listener: (...values: Values) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit(...values: Values) {
      for (const listener of [...listeners]) listener(...values);
    },
    getCount: () => listeners.size,
  };
}
