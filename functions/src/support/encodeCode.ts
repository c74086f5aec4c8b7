import {CODE_ALPHABET} from '../../../src/domain/account/codes';

const RADIX = BigInt(CODE_ALPHABET.length);

/** The last `length` base-31 digits of `bytes`. With 32 random bytes the bias is negligible. */
export function encodeCode(bytes: Buffer, length: number): string {
  const value = BigInt(`0x${bytes.toString('hex')}`);
  return Array.from({length}, (_, index) =>
    CODE_ALPHABET.charAt(Number((value / RADIX ** BigInt(index)) % RADIX)),
  ).join('');
}
