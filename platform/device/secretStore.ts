import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {SecretStore} from '../../services/device';

function getService(key: string): string {
  return `com.trimheight.app.${key}`;
}

export const secretStore: SecretStore = {
  async getSecret(key) {
    const credentials = await getGenericPassword({service: getService(key)});
    return credentials ? credentials.password : null;
  },
  async setSecret(key, value) {
    const result = await setGenericPassword(key, value, {
      service: getService(key),
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(`The keychain did not store the key ${key}`);
    }
  },
  async deleteSecret(key) {
    await resetGenericPassword({service: getService(key)});
  },
};
