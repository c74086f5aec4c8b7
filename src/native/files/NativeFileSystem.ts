import {
  appendFile,
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  mkdir,
  moveFile,
  read,
  readdir,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type {FileSystem} from '../../ports/FileSystem';

/** Not a cache directory, which the system may empty. */
const VIDEO_DIRECTORY = `${DocumentDirectoryPath}/video`;
/** On Android the share sheet's FileProvider exposes only the cache directory. */
const SHARE_DIRECTORY = `${CachesDirectoryPath}/shared-video`;

/** `unlink` rejects for a missing path, and removes a directory with its contents. */
async function removePath(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

export class NativeFileSystem implements FileSystem {
  async prepare(): Promise<void> {
    // Android excludes the directory through the manifest's backup rules.
    await mkdir(VIDEO_DIRECTORY, {NSURLIsExcludedFromBackupKey: true});
    await removePath(SHARE_DIRECTORY);
  }

  listFileNames(): Promise<string[]> {
    return readdir(VIDEO_DIRECTORY);
  }

  getAbsolutePath(fileName: string): string {
    return `${VIDEO_DIRECTORY}/${fileName}`;
  }

  async getSize(fileName: string): Promise<number> {
    return (await stat(this.getAbsolutePath(fileName))).size;
  }

  async getFreeBytes(): Promise<number> {
    return (await getFSInfo()).freeSpace;
  }

  readBase64(fileName: string, offset: number, length: number): Promise<string> {
    return read(this.getAbsolutePath(fileName), length, offset, 'base64');
  }

  appendBase64(fileName: string, data: string): Promise<void> {
    return appendFile(this.getAbsolutePath(fileName), data, 'base64');
  }

  async rename(sourceName: string, targetName: string): Promise<void> {
    // iOS refuses to move a file onto an existing one.
    await this.remove(targetName);
    await moveFile(this.getAbsolutePath(sourceName), this.getAbsolutePath(targetName));
  }

  remove(fileName: string): Promise<void> {
    return removePath(this.getAbsolutePath(fileName));
  }

  async copyForSharing(fileName: string, sharedName: string): Promise<string> {
    const sharedPath = `${SHARE_DIRECTORY}/${sharedName}`;
    await mkdir(SHARE_DIRECTORY);
    await removePath(sharedPath);
    await copyFile(this.getAbsolutePath(fileName), sharedPath);
    return sharedPath;
  }

  async removeAll(): Promise<void> {
    await removePath(VIDEO_DIRECTORY);
    await this.prepare();
  }
}
