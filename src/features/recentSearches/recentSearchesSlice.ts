import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import * as z from 'zod/mini';

import {persistSlice} from '@/features/persistence/persistSlice';
import {endSession} from '@/features/session/sessionSlice';

const MAX_RECENT_SEARCH_COUNT = 8;

// Most recent first.
const schema = z.object({searchTexts: z.array(z.string())});

const initialState: z.infer<typeof schema> = {searchTexts: []};

function omitSearchText(searchTexts: string[], omittedText: string): string[] {
  return searchTexts.filter(text => text.toLowerCase() !== omittedText.toLowerCase());
}

const recentSearchesSlice = createSlice({
  name: 'recentSearches',
  initialState,
  reducers: {
    saveRecentSearch(state, {payload: searchText}: PayloadAction<string>) {
      const olderTexts = omitSearchText(state.searchTexts, searchText);
      state.searchTexts = [searchText, ...olderTexts].slice(0, MAX_RECENT_SEARCH_COUNT);
    },
    removeRecentSearch(state, {payload: searchText}: PayloadAction<string>) {
      state.searchTexts = omitSearchText(state.searchTexts, searchText);
    },
    clearRecentSearches: () => initialState,
  },
  extraReducers: builder => builder.addCase(endSession, () => initialState),
  selectors: {selectRecentSearches: state => state.searchTexts},
});

export const recentSearchesReducer = persistSlice(recentSearchesSlice, {schema, version: 1});
export const {saveRecentSearch, removeRecentSearch, clearRecentSearches} =
  recentSearchesSlice.actions;
export const {selectRecentSearches} = recentSearchesSlice.selectors;
