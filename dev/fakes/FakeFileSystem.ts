import {fromByteArray, toByteArray} from 'base64-js';
import {sum} from '../../src/domain/math';
import {concatenateBytes} from '../../src/domain/mp4/encodeBox';
import type {FileSystem} from '../../src/ports/FileSystem';

const VIDEO_DIRECTORY = '/documents/video/';
const SHARE_DIRECTORY = '/cache/shared/';

export class FakeFileSystem implements FileSystem {
  /** By absolute path. */
  readonly contents = new Map<string, Uint8Array>();
  isExcludedFromBackup = false;

  private capacityBytes = 32e9;

  /** Resizes the disk, as other apps do by filling it. */
  setFreeBytes(freeBytes: number): void {
    this.capacityBytes = this.countUsedBytes() + freeBytes;
  }

  /** Throws as a full disk does. */
  writeBytes(path: string, bytes: Uint8Array): void {
    const addedBytes = bytes.length - (this.contents.get(path)?.length ?? 0);
    if (this.countUsedBytes() + addedBytes > this.capacityBytes) {
      throw new Error(`ENOSPC: no space left for ${addedBytes} more bytes of "${path}"`);
    }
    this.contents.set(path, bytes);
  }

  async prepare(): Promise<void> {
    this.isExcludedFromBackup = true;
    this.listPaths(SHARE_DIRECTORY).forEach(path => this.contents.delete(path));
  }

  async listFileNames(): Promise<string[]> {
    return this.listPaths(VIDEO_DIRECTORY).map(path => path.slice(VIDEO_DIRECTORY.length));
  }

  getAbsolutePath(fileName: string): string {
    return VIDEO_DIRECTORY + fileName;
  }

  async getSize(fileName: string): Promise<number> {
    return this.getBytes(fileName).length;
  }

  async getFreeBytes(): Promise<number> {
    return this.capacityBytes - this.countUsedBytes();
  }

  async readBase64(fileName: string, offset: number, length: number): Promise<string> {
    return fromByteArray(this.getBytes(fileName).subarray(offset, offset + length));
  }

  async appendBase64(fileName: string, data: string): Promise<void> {
    const path = this.getAbsolutePath(fileName);
    const existingBytes = this.contents.get(path) ?? new Uint8Array(0);
    this.writeBytes(path, concatenateBytes([existingBytes, toByteArray(data)]));
  }

  async rename(sourceName: string, targetName: string): Promise<void> {
    this.contents.set(this.getAbsolutePath(targetName), this.getBytes(sourceName));
    this.contents.delete(this.getAbsolutePath(sourceName));
  }

  async remove(fileName: string): Promise<void> {
    this.contents.delete(this.getAbsolutePath(fileName));
  }

  async copyForSharing(fileName: string, sharedName: string): Promise<string> {
    this.writeBytes(SHARE_DIRECTORY + sharedName, this.getBytes(fileName));
    return SHARE_DIRECTORY + sharedName;
  }

  async removeAll(): Promise<void> {
    this.contents.clear();
  }

  private getBytes(fileName: string): Uint8Array {
    const bytes = this.contents.get(this.getAbsolutePath(fileName));
    if (!bytes) {
      throw new Error(`ENOENT: no such file "${fileName}"`);
    }
    return bytes;
  }

  private listPaths(directory: string): string[] {
    return [...this.contents.keys()].filter(path => path.startsWith(directory));
  }

  private countUsedBytes(): number {
    return sum([...this.contents.values()].map(bytes => bytes.length));
  }
}
