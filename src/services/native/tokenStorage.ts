import * as SecureStore from 'expo-secure-store';
import type { TokenStorage } from '../storage';

const TOKENS_KEY = 'tokens';

export const tokenStorage: TokenStorage = {
  async load() {
    const json = await SecureStore.getItemAsync(TOKENS_KEY);
    return json === null ? null : JSON.parse(json);
  },
  save: (tokens) =>
    SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify(tokens), {
      // A sync that is finishing when the phone locks can still store a refreshed token.
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  clear: () => SecureStore.deleteItemAsync(TOKENS_KEY),
};
