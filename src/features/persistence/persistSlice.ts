import AsyncStorage from '@react-native-async-storage/async-storage';
import type {Reducer} from '@reduxjs/toolkit';
import {createMigrate, type MigrationManifest, persistReducer, type Storage} from 'redux-persist';
import type {ZodMiniType} from 'zod/mini';

type PersistOptions<State> = {
  schema: ZodMiniType<State>;
  /** Raise `version` and add its migration whenever the stored shape changes. */
  version: number;
  migrations?: MigrationManifest;
  storage?: Storage;
};

/** Stores a slice under its own key. Stored state that fails `schema` is discarded. */
export function persistSlice<State extends object>(
  slice: {name: string; reducer: Reducer<State>},
  {schema, version, migrations = {}, storage = AsyncStorage}: PersistOptions<State>,
) {
  const runMigrations = createMigrate(migrations);
  return persistReducer(
    {
      key: slice.name,
      storage,
      version,
      // By default a read that takes over 5 s is abandoned and the stored state is overwritten.
      timeout: 0,
      migrate: async storedState => {
        const state = await runMigrations(storedState, version);
        return schema.safeParse(state).success ? state : undefined;
      },
    },
    slice.reducer,
  );
}
