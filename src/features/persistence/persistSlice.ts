import AsyncStorage from '@react-native-async-storage/async-storage';
import type {Reducer} from '@reduxjs/toolkit';
import {createMigrate, type MigrationManifest, persistReducer, type Storage} from 'redux-persist';
import type {ZodMiniType} from 'zod/mini';

type PersistOptions<State> = {
  schema: ZodMiniType<State>;
  /** When the stored shape changes, raise `version`, and add its migration and its test fixture. */
  version: number;
  migrations?: MigrationManifest;
  storage?: Storage;
  /** The minimum time between two writes. Leaving the foreground writes at once. */
  throttleMs?: number;
};

/**
 * After a failed read, redux-persist writes the initial state over the stored one. The returned
 * storage skips those writes until the returned reducer changes the state.
 */
function protectUnreadState<State>(reducer: Reducer<State>, storage: Storage) {
  let isWriteBlocked = false;
  const protectedReducer: Reducer<State> = (state, action) => {
    const nextState = reducer(state, action);
    if (nextState !== state) {
      isWriteBlocked = false;
    }
    return nextState;
  };
  const protectedStorage: Storage = {
    async getItem(key) {
      try {
        return await storage.getItem(key);
      } catch (error) {
        isWriteBlocked = true;
        throw error;
      }
    },
    async setItem(key, value) {
      if (!isWriteBlocked) {
        await storage.setItem(key, value);
      }
    },
    removeItem: key => storage.removeItem(key),
  };
  return {protectedReducer, protectedStorage};
}

/** Stores a slice under its own key. Stored state that fails `schema` is discarded. */
export function persistSlice<State extends object>(
  slice: {name: string; reducer: Reducer<State>},
  {schema, version, migrations = {}, storage = AsyncStorage, throttleMs}: PersistOptions<State>,
) {
  const runMigrations = createMigrate(migrations);
  const {protectedReducer, protectedStorage} = protectUnreadState(slice.reducer, storage);
  return persistReducer(
    {
      key: slice.name,
      storage: protectedStorage,
      version,
      throttle: throttleMs,
      // By default a read that takes over 5 s is abandoned and the stored state is overwritten.
      timeout: 0,
      migrate: async storedState => {
        const migratedState = await runMigrations(storedState, version);
        const {data: validState} = schema.safeParse(migratedState);
        return migratedState && validState && {...validState, _persist: migratedState._persist};
      },
    },
    protectedReducer,
  );
}
