import {Mp4Error} from './Mp4Error';

export const BOX_HEADER_SIZE = 8;
export const LARGE_BOX_HEADER_SIZE = 16;
const MAX_CHILD_COUNT = 256;

interface BoxHeader {
  type: string;
  headerSize: number;
  /** Includes the header. */
  size: number;
}

/** A box in memory. Offsets count from the start of its payload, and every read is checked. */
export class Box {
  private readonly view: DataView;

  constructor(
    readonly type: string,
    readonly payload: Uint8Array,
  ) {
    this.view = new DataView(payload.buffer, payload.byteOffset, payload.byteLength);
  }

  /** The first payload byte of a full box. Version 1 widens its times to 64 bits. */
  get version(): number {
    return this.readUint32(0) >>> 24;
  }

  readUint32(offset: number): number {
    this.requireBytes(offset + 4);
    return this.view.getUint32(offset);
  }

  readInt32(offset: number): number {
    return this.readUint32(offset) | 0;
  }

  readUint64(offset: number): number {
    return this.readUint32(offset) * 2 ** 32 + this.readUint32(offset + 4);
  }

  readInt64(offset: number): number {
    return this.readInt32(offset) * 2 ** 32 + this.readUint32(offset + 4);
  }

  readBytes(offset: number, length: number): Uint8Array {
    this.requireBytes(offset + length);
    return this.payload.subarray(offset, offset + length);
  }

  readFourCc(offset: number): string {
    return String.fromCharCode(...this.readBytes(offset, 4));
  }

  /** Reads an entry count at `offset` and the entries after it, which must all be in the box. */
  readTable<Entry>(
    offset: number,
    entrySize: number,
    readEntry: (entryOffset: number) => Entry,
  ): Entry[] {
    const entryCount = this.readUint32(offset);
    this.requireBytes(offset + 4 + entryCount * entrySize);
    const entries: Entry[] = [];
    for (let index = 0; index < entryCount; index++) {
      entries.push(readEntry(offset + 4 + index * entrySize));
    }
    return entries;
  }

  /** Ignores a remainder shorter than a header: QuickTime ends some lists with four zero bytes. */
  readChildren(firstChildOffset = 0): Box[] {
    const children: Box[] = [];
    let remainder = this.payload.subarray(firstChildOffset);
    while (remainder.length >= BOX_HEADER_SIZE) {
      if (children.length === MAX_CHILD_COUNT) {
        throw new Mp4Error(`Box "${this.type}" has more than ${MAX_CHILD_COUNT} children`);
      }
      const {type, headerSize, size} = parseBoxHeader(remainder, remainder.length);
      children.push(new Box(type, remainder.subarray(headerSize, size)));
      remainder = remainder.subarray(size);
    }
    return children;
  }

  findChild(type: string): Box | undefined {
    return this.readChildren().find(child => child.type === type);
  }

  getChild(type: string): Box {
    const child = this.findChild(type);
    if (!child) {
      throw new Mp4Error(`Box "${this.type}" has no "${type}" box`);
    }
    return child;
  }

  private requireBytes(byteCount: number): void {
    if (byteCount > this.payload.length) {
      throw new Mp4Error(
        `Box "${this.type}" needs ${byteCount} payload bytes but has ${this.payload.length}`,
      );
    }
  }
}

/** `availableSize` is the distance from the start of `bytes` to the end of the parent or file. */
export function parseBoxHeader(bytes: Uint8Array, availableSize: number): BoxHeader {
  const header = new Box('header', bytes);
  const type = header.readFourCc(4);
  const sizeField = header.readUint32(0);
  // A size of 1 announces a 64-bit size; a size of 0 extends the box to the end.
  const headerSize = sizeField === 1 ? LARGE_BOX_HEADER_SIZE : BOX_HEADER_SIZE;
  const size = sizeField === 1 ? header.readUint64(BOX_HEADER_SIZE) : sizeField || availableSize;
  if (size < headerSize || size > availableSize) {
    throw new Mp4Error(
      `Box ${JSON.stringify(type)} has size ${size}; expected ${headerSize} to ${availableSize}`,
    );
  }
  return {type, headerSize, size};
}
