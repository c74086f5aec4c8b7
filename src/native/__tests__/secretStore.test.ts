import {getItem, setItem} from 'react-native-sensitive-info';
import {createSecretStore} from '../secretStore';

jest.mock('react-native-sensitive-info', () =>
  jest.requireActual('../../../test/native/mocks/sensitiveInfo').createSensitiveInfoMock(),
);

const secrets = createSecretStore();

beforeEach(() => secrets.clear());

it('reads a stored value', async () => {
  await secrets.set('deviceSecret', 'abc');

  expect(await secrets.get('deviceSecret')).toBe('abc');
});

it('stores a value without a biometric prompt', async () => {
  await secrets.set('deviceSecret', 'abc');

  expect(setItem.mock.lastCall[2].accessControl).toBe('none');
});

it.each([
  ['remove', () => secrets.remove('deviceSecret')],
  ['clear', () => secrets.clear()],
])('resolves to null after %s', async (_method, deleteSecret) => {
  await secrets.set('deviceSecret', 'abc');

  await deleteSecret();

  expect(await secrets.get('deviceSecret')).toBeNull();
});

it('rejects, and does not report a missing key, while the phone is locked', async () => {
  getItem.mockRejectedValueOnce(new Error('Device is locked'));

  await expect(secrets.get('deviceSecret')).rejects.toThrow('Device is locked');
});

it('rejects when an item has no readable value', async () => {
  getItem.mockResolvedValueOnce({key: 'deviceSecret'});

  await expect(secrets.get('deviceSecret')).rejects.toThrow('could not be read');
});
