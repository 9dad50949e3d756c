import {createSlice} from '@reduxjs/toolkit';
import * as z from 'zod/mini';

import {persistSlice} from '@/features/persistence/persistSlice';
import {startSession} from '@/features/session/sessionSlice';
import {accountApi} from '@/services/accountApi';

const codeRequestSchema = z.object({phone: z.string(), sentAtMs: z.number()});
const schema = z.object({latest: z.nullable(codeRequestSchema)});

export type CodeRequest = z.infer<typeof codeRequestSchema>;

const initialState: z.infer<typeof schema> = {latest: null};

/** The latest sign-in SMS. It is stored because Android may end the app while the SMS is read. */
const codeRequestSlice = createSlice({
  name: 'codeRequest',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(startSession, () => initialState)
      .addMatcher(accountApi.endpoints.requestCode.matchFulfilled, (state, {meta}) => {
        const {phone} = meta.arg.originalArgs.codeRequest;
        state.latest = {phone, sentAtMs: meta.fulfilledTimeStamp};
      }),
  selectors: {selectLatestCodeRequest: state => state.latest},
});

export const codeRequestReducer = persistSlice(codeRequestSlice, {schema, version: 1});
export const {selectLatestCodeRequest} = codeRequestSlice.selectors;
