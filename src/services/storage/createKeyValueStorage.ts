import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from './KeyValueStorage';

export function createKeyValueStorage(): KeyValueStorage {
  return {
    async getMany(keys) {
      const values = new Map(await AsyncStorage.multiGet(keys));
      return keys.map((key) => values.get(key) ?? null);
    },
    setMany: (entries) => AsyncStorage.multiSet(entries),
    removeMany: (keys) => AsyncStorage.multiRemove(keys),
    listKeys: () => AsyncStorage.getAllKeys(),
  };
}
