import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export type Toast = {tone: 'success' | 'warning' | 'error'; title: string; message?: string};

const initialState: {current: Toast | null} = {current: null};

const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    showToast: (_state, {payload}: PayloadAction<Toast>) => ({current: payload}),
    dismissToast: () => initialState,
  },
  selectors: {selectToast: state => state.current},
});

export const toastReducer = toastSlice.reducer;
export const {showToast, dismissToast} = toastSlice.actions;
export const {selectToast} = toastSlice.selectors;
