import {createSlice, type Dispatch, nanoid, type PayloadAction} from '@reduxjs/toolkit';
import * as z from 'zod/mini';

import type {ThunkExtra} from '@/features/persistence/flushStorage';
import {persistSlice} from '@/features/persistence/persistSlice';
import {endSession} from '@/features/session/sessionSlice';
import {isRefusal} from '@/services/apiError';

const schema = z.object({order: z.nullable(z.string()), designRequest: z.nullable(z.string())});

type IdempotencyState = z.infer<typeof schema>;
type Operation = keyof IdempotencyState;

const initialState: IdempotencyState = {order: null, designRequest: null};

const idempotencySlice = createSlice({
  name: 'idempotency',
  initialState,
  reducers: {
    setKey(state, {payload}: PayloadAction<{operation: Operation; key: string | null}>) {
      state[payload.operation] = payload.key;
    },
  },
  extraReducers: builder => builder.addCase(endSession, () => initialState),
});

const {setKey} = idempotencySlice.actions;

export const idempotencyReducer = persistSlice(idempotencySlice, {schema, version: 1});

/** Calls `send` with a key that is stored first, and reused until the outcome is known. */
export function sendWithIdempotencyKey<Result>(
  operation: Operation,
  send: (key: string) => Promise<Result>,
) {
  return async (
    dispatch: Dispatch,
    getState: () => {idempotency: IdempotencyState},
    {flushStorage}: ThunkExtra,
  ): Promise<Result> => {
    const key = getState().idempotency[operation] ?? nanoid();
    dispatch(setKey({operation, key}));
    await flushStorage();
    try {
      const result = await send(key);
      dispatch(setKey({operation, key: null}));
      return result;
    } catch (error) {
      if (isRefusal(error)) {
        dispatch(setKey({operation, key: null}));
      }
      throw error;
    }
  };
}
