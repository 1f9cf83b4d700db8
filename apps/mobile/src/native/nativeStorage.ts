import { Directory } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { defaultDatabaseDirectory, openDatabaseSync } from 'expo-sqlite';
import { Storage } from 'expo-sqlite/kv-store';
import type { Databases, KeyValueStorage, SecureStorage } from '../services/storage';

export const nativeDatabases: Databases = {
  openDatabase(name) {
    const database = openDatabaseSync(name);
    return {
      executeScript: (sql) => database.execSync(sql),
      runStatement: (sql, parameters = []) => database.runSync(sql, parameters),
      getRows: (sql, parameters = []) => database.getAllSync(sql, parameters),
      runTransaction: (task) => database.withTransactionSync(task),
      close: () => database.closeSync(),
    };
  },
  deleteDatabase(name) {
    // deleteDatabaseSync throws for a missing file and leaves the -wal and -shm files behind.
    for (const file of new Directory(`file://${defaultDatabaseDirectory}`).list()) {
      if (file.name.startsWith(name)) file.delete();
    }
  },
};

export const nativeKeyValueStorage: KeyValueStorage = {
  getItem: (key) => Storage.getItemSync(key),
  setItem: (key, value) => Storage.setItemSync(key, value),
  removeItem: (key) => Storage.removeItemSync(key),
};

export const nativeSecureStorage: SecureStorage = {
  getItem: SecureStore.getItemAsync,
  setItem: SecureStore.setItemAsync,
  removeItem: SecureStore.deleteItemAsync,
};
