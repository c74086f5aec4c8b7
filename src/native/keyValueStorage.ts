import {createMMKV} from 'react-native-mmkv';
import type {KeyValueStorage} from '../ports/KeyValueStorage';

export function createKeyValueStorage(): KeyValueStorage {
  // By default MMKV discards the whole file after a checksum error, which a power loss can cause.
  return createMMKV({id: 'yonna-drive', recoveryStrategy: 'recover-on-error'});
}
