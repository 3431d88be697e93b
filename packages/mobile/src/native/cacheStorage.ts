// The offline cache and the preferences. Both native projects exclude this database from backups.

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../dependencies/storage';

const DATABASE_NAME = 'spokewatch';

export function createCacheStorage(): KeyValueStorage {
  return createAsyncStorage(DATABASE_NAME);
}
