import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../keyValueStorage';

export function createNativeKeyValueStorage(): KeyValueStorage {
  return createAsyncStorage('oulfa');
}
