export function createFakeScreenReader() {
  const listeners = new Set<(isEnabled: boolean) => void>();
  let isEnabled = false;

  return {
    watchStatus: (listener: (isEnabled: boolean) => void) => {
      listeners.add(listener);
      listener(isEnabled);
      return () => void listeners.delete(listener);
    },
    setIsEnabled: (nextIsEnabled: boolean) => {
      isEnabled = nextIsEnabled;
      listeners.forEach((listener) => listener(isEnabled));
    },
  };
}
