import {createSlice} from '@reduxjs/toolkit';

const installationSlice = createSlice({name: 'installation', initialState: {}, reducers: {}});

export const installationReducer = installationSlice.reducer;
