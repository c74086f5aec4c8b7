export interface BackgroundTask {
  /** Keeps the process running with the screen off. Needs the foreground and location access. */
  start(notification: {title: string; body: string}): Promise<void>;
  stop(): Promise<void>;
}
