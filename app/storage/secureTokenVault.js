import * as SecureStore from "expo-secure-store";

const KEY = "sessionToken";

export const secureTokenVault = {
  get: () => SecureStore.getItemAsync(KEY),
  set: (token) => SecureStore.setItemAsync(KEY, token),
  remove: () => SecureStore.deleteItemAsync(KEY),
};
