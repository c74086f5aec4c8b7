export interface TaskNotification {
  title: string;
  body: string;
}

export interface BackgroundTask {
  /** Keeps the process running with the screen off. Needs the foreground and location access. */
  start(notification: TaskNotification): Promise<void>;
  /** The process keeps running for a short grace period, during which `notification` is shown. */
  stop(notification: TaskNotification): Promise<void>;
}
