import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: {isOffline: false},
  reducers: {
    setOffline(state, {payload}: PayloadAction<boolean>) {
      state.isOffline = payload;
    },
  },
  selectors: {selectIsOffline: state => state.isOffline},
});

export const connectivityReducer = connectivitySlice.reducer;
export const {setOffline} = connectivitySlice.actions;
export const {selectIsOffline} = connectivitySlice.selectors;

export type ConnectivityRootState = {connectivity: ReturnType<typeof connectivityReducer>};
