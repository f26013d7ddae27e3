const BACKGROUND_DURATION_MS = 300;

/** react-native-web derives `AppState` from the page's visibility. */
export function simulateBackgroundCycle(): void {
  Object.defineProperty(document, 'visibilityState', { configurable: true, value: 'hidden' });
  document.dispatchEvent(new Event('visibilitychange'));
  setTimeout(() => {
    Reflect.deleteProperty(document, 'visibilityState');
    document.dispatchEvent(new Event('visibilitychange'));
  }, BACKGROUND_DURATION_MS);
}
