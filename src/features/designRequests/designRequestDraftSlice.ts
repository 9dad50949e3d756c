import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import * as z from 'zod/mini';

import {persistSlice} from '@/features/persistence/persistSlice';
import {endSession} from '@/features/session/sessionSlice';

const draftSchema = z.object({
  roomType: z.string(),
  roomSize: z.string(),
  style: z.string(),
  budget: z.string(),
  notes: z.string(),
  contactTime: z.string(),
});
const schema = z.object({draft: draftSchema});

/** The designer request form's values as typed, before validation. */
export type DesignRequestDraft = z.infer<typeof draftSchema>;

const initialState: z.infer<typeof schema> = {
  draft: {roomType: '', roomSize: '', style: '', budget: '', notes: '', contactTime: 'Any time'},
};

const designRequestDraftSlice = createSlice({
  name: 'designRequestDraft',
  initialState,
  reducers: {
    saveDraft: (_state, {payload}: PayloadAction<DesignRequestDraft>) => ({draft: {...payload}}),
    clearDraft: () => initialState,
  },
  extraReducers: builder => builder.addCase(endSession, () => initialState),
  selectors: {selectDraft: state => state.draft},
});

export const designRequestDraftReducer = persistSlice(designRequestDraftSlice, {
  schema,
  version: 1,
});
export const {saveDraft, clearDraft} = designRequestDraftSlice.actions;
export const {selectDraft} = designRequestDraftSlice.selectors;
