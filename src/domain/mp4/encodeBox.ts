import {sum} from '../math';
import {BOX_HEADER_SIZE} from './Box';

export function concatenateBytes(parts: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(sum(parts.map(part => part.length)));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

/** Big-endian. */
export function encodeUint32s(values: readonly number[]): Uint8Array {
  const view = new DataView(new ArrayBuffer(values.length * 4));
  values.forEach((value, index) => view.setUint32(index * 4, value));
  return new Uint8Array(view.buffer);
}

export function encodeAscii(text: string): Uint8Array {
  return Uint8Array.from(text, character => character.charCodeAt(0));
}

export function encodeBoxHeader(type: string, payloadSize: number): Uint8Array {
  return concatenateBytes([encodeUint32s([BOX_HEADER_SIZE + payloadSize]), encodeAscii(type)]);
}

export function encodeBox(type: string, ...payloadParts: Uint8Array[]): Uint8Array {
  const payloadSize = sum(payloadParts.map(part => part.length));
  return concatenateBytes([encodeBoxHeader(type, payloadSize), ...payloadParts]);
}

/** A box whose payload starts with version 0 and `flags`. */
export function encodeFullBox(
  type: string,
  flags: number,
  ...payloadParts: Uint8Array[]
): Uint8Array {
  return encodeBox(type, encodeUint32s([flags]), ...payloadParts);
}
