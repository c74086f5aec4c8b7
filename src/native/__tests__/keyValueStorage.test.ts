import {createMMKV} from 'react-native-mmkv';
import {createKeyValueStorage} from '../keyValueStorage';

jest.mock('react-native-mmkv', () => ({createMMKV: jest.fn()}));

it('opens the same file on each launch, and recovers it after a checksum error', () => {
  createKeyValueStorage();

  expect(createMMKV).toHaveBeenCalledWith({
    id: 'yonna-drive',
    recoveryStrategy: 'recover-on-error',
  });
});
