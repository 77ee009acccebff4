export interface ServiceNotification {
  title: string;
  text: string;
}

/** Keeps network access while a match is shared from a locked phone. */
export interface ForegroundService {
  /**
   * Starts the service, which stops itself at `stopAtMs` (epoch milliseconds).
   * Resolves with false when Android refuses because the app is in the background.
   */
  startService(
    notification: ServiceNotification,
    stopAtMs: number,
  ): Promise<boolean>;
  stopService(): Promise<void>;
}
