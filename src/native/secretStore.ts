import {clearService, deleteItem, getItem, setItem} from 'react-native-sensitive-info';
import type {SecretStore} from '../ports/SecretStore';

const SCOPE = {service: 'com.yonnadrive.app'};

export function createSecretStore(): SecretStore {
  return {
    async get(key) {
      const item = await getItem(key, SCOPE);
      if (!item) {
        return null;
      }
      if (item.value === undefined) {
        throw new Error(`The secret "${key}" exists but its value could not be read`);
      }
      return item.value;
    },
    async set(key, value) {
      // The default access control would show a biometric prompt on every read.
      await setItem(key, value, {...SCOPE, accessControl: 'none'});
    },
    async remove(key) {
      await deleteItem(key, SCOPE);
    },
    clear: () => clearService(SCOPE),
  };
}
