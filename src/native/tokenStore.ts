import * as Keychain from 'react-native-keychain';
import type {KeyValueStorage} from '../services/KeyValueStorage';
import type {TokenStore} from '../services/TokenStore';
import {getInstallationFlag, setInstallationFlag} from './installationFlags';

const KEYCHAIN_ENTRY = {service: 'app.dawnleaf.tokens'};

export function createTokenStore(storage: KeyValueStorage): TokenStore {
  return {
    async loadTokens() {
      // The iOS keychain survives an uninstall, so it can hold an earlier installation's tokens.
      if (!(await getInstallationFlag(storage, 'hasSavedTokens'))) {
        await clearTokens();
        return null;
      }
      const credentials = await Keychain.getGenericPassword(KEYCHAIN_ENTRY);
      return credentials ? JSON.parse(credentials.password) : null;
    },

    async saveTokens(tokens) {
      await Keychain.setGenericPassword('tokens', JSON.stringify(tokens), {
        ...KEYCHAIN_ENTRY,
        accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      await setInstallationFlag(storage, 'hasSavedTokens');
    },

    clearTokens,
  };
}

async function clearTokens(): Promise<void> {
  await Keychain.resetGenericPassword(KEYCHAIN_ENTRY);
}
