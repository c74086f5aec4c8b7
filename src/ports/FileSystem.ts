export interface FileSystem {
  /** Deletes every file that the app has written. */
  removeAll(): Promise<void>;
}
