import type {FileSystem} from '../../src/ports/FileSystem';

export class FakeFileSystem implements FileSystem {
  readonly contents = new Map<string, Uint8Array>();

  async removeAll(): Promise<void> {
    this.contents.clear();
  }
}
