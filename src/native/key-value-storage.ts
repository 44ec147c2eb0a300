import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../storage/key-value-storage';

export const keyValueStorage: KeyValueStorage = {
  getItem: key => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItems: keys => AsyncStorage.multiRemove(keys),
  listKeys: () => AsyncStorage.getAllKeys(),
};
