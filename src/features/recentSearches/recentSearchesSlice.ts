import {createSlice} from '@reduxjs/toolkit';

const recentSearchesSlice = createSlice({name: 'recentSearches', initialState: {}, reducers: {}});

export const recentSearchesReducer = recentSearchesSlice.reducer;
