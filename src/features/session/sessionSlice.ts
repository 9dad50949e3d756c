import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import * as z from 'zod/mini';

import type {SecureStorage} from '@/device/SecureStorage';
import {persistSlice} from '@/features/persistence/persistSlice';

const schema = z.object({token: z.nullable(z.string())});

type SessionState = z.infer<typeof schema>;
export type SessionRootState = {session: SessionState};

const initialState: SessionState = {token: null};

const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    startSession: (_state, {payload}: PayloadAction<{token: string}>) => ({token: payload.token}),
    /** Each slice that holds a customer's data resets on this action. */
    endSession: () => initialState,
  },
  selectors: {
    selectToken: state => state.token,
    selectIsSignedIn: state => state.token !== null,
  },
});

export function createSessionReducer(secureStorage: SecureStorage) {
  return persistSlice(sessionSlice, {schema, version: 1, storage: secureStorage});
}

export const {startSession, endSession} = sessionSlice.actions;
export const {selectToken, selectIsSignedIn} = sessionSlice.selectors;
