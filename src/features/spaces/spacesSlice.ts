import {createSlice} from '@reduxjs/toolkit';

const spacesSlice = createSlice({name: 'spaces', initialState: {}, reducers: {}});

export const spacesReducer = spacesSlice.reducer;
