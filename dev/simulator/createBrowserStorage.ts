import AsyncStorage from '@react-native-async-storage/async-storage';
import { openDatabaseAsync } from 'expo-sqlite';

import type { Services } from '@/lib/services/Services';

/** Real SQLite and AsyncStorage, whose writes fail while `isDiskFull` returns true. */
export function createBrowserStorage(isDiskFull: () => boolean): Pick<Services, 'keyValueStore' | 'openDatabase'> {
  const rejectWrite = (): Promise<never> => Promise.reject(new Error('database or disk is full'));
  return {
    keyValueStore: {
      getItem: (key) => AsyncStorage.getItem(key),
      setItem: (key, value) => (isDiskFull() ? rejectWrite() : AsyncStorage.setItem(key, value)),
    },
    async openDatabase() {
      const database = await openDatabaseAsync('stillmile.db');
      return {
        execAsync: (sql) => database.execAsync(sql),
        getAllAsync: (sql, parameters) => database.getAllAsync(sql, parameters),
        runAsync: (sql, parameters) => (isDiskFull() ? rejectWrite() : database.runAsync(sql, parameters)),
      };
    },
  };
}
