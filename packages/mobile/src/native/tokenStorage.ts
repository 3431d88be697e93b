// The session token, in the iOS Keychain or encrypted by the Android Keystore.

import { deleteItem, getItem, setItem } from 'react-native-sensitive-info';
import type { TokenStorage } from '../dependencies/storage';

const TOKEN_KEY = 'sessionToken';
const SCOPE = { service: 'app.spokewatch' };

export const tokenStorage: TokenStorage = {
  async readToken() {
    const item = await getItem(TOKEN_KEY, SCOPE);
    return item?.value ?? null;
  },
  async writeToken(token) {
    // The default access control prompts for biometrics on every read.
    await setItem(TOKEN_KEY, token, { ...SCOPE, accessControl: 'none' });
  },
  async deleteToken() {
    await deleteItem(TOKEN_KEY, SCOPE);
  },
};
