export function createFakeAppLifecycle() {
  const listeners = new Set<(isInForeground: boolean) => void>();
  let isInForeground = true;
  return {
    isInForeground: () => isInForeground,
    onForegroundChange: (listener: (isInForeground: boolean) => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setForeground: (value: boolean) => {
      isInForeground = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}
