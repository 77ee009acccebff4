export interface ScreenWakeLock {
  setKeepScreenOn(isEnabled: boolean): void;
}
