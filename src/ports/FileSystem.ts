/**
 * The app's private video directory. Files are addressed by name, because the directory's absolute
 * path changes between launches on iOS. Contents cross the native boundary as base64.
 */
export interface FileSystem {
  /** Creates the directory, excludes it from cloud backup and deletes earlier shared copies. */
  prepare(): Promise<void>;
  listFileNames(): Promise<string[]>;
  /** Has no `file://` prefix. */
  getAbsolutePath(fileName: string): string;
  getSize(fileName: string): Promise<number>;
  getFreeBytes(): Promise<number>;
  /** The range must lie inside the file. */
  readBase64(fileName: string, offset: number, length: number): Promise<string>;
  /** Creates the file if it is missing. */
  appendBase64(fileName: string, data: string): Promise<void>;
  /** Replaces `targetName` if it exists. */
  rename(sourceName: string, targetName: string): Promise<void>;
  /** Resolves also when the file is missing. */
  remove(fileName: string): Promise<void>;
  /** Copies a file to where other apps may read it. Resolves to the copy's absolute path. */
  copyForSharing(fileName: string, sharedName: string): Promise<string>;
  /** Deletes every file that the app has written. */
  removeAll(): Promise<void>;
}
