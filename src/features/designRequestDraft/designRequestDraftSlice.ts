import {createSlice} from '@reduxjs/toolkit';

const designRequestDraftSlice = createSlice({
  name: 'designRequestDraft',
  initialState: {},
  reducers: {},
});

export const designRequestDraftReducer = designRequestDraftSlice.reducer;
