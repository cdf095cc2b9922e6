/** Simulates a return from another app. react-native-web derives `AppState` from this event. */
export function emitForeground(): void {
  document.dispatchEvent(new Event("visibilitychange"));
}
