import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {Keyboard} from 'react-native';

import {Screen} from '@/components/Screen';
import {SearchField} from '@/components/SearchField';
import {saveRecentSearch} from '@/features/recentSearches/recentSearchesSlice';
import {useAppDispatch} from '@/hooks/storeHooks';
import {useDebouncedValue} from '@/hooks/useDebouncedValue';

import {ListToolbar} from './components/ListToolbar';
import {ProductResultList} from './components/ProductResultList';
import {RecentSearches} from './components/RecentSearches';
import {useListControls} from './useListControls';

const DEBOUNCE_DELAY_MS = 300;
const MIN_QUERY_LENGTH = 2;

function isSearchable(text: string): boolean {
  return text.length >= MIN_QUERY_LENGTH;
}

/** Saves `searchText` when a product opens over this screen, not on Back or a change of tab. */
function useSaveOnResultOpen(searchText: string): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  useEffect(
    () =>
      navigation.addListener('blur', () => {
        const stackState = navigation.getState();
        const isResultOpen = stackState?.routes[stackState.index]?.name === 'ProductDetail';
        if (isResultOpen && isSearchable(searchText)) {
          dispatch(saveRecentSearch(searchText));
        }
      }),
    [dispatch, navigation, searchText],
  );
}

export function SearchScreen() {
  const dispatch = useAppDispatch();
  const [inputText, setInputText] = useState('');
  const [submittedText, setSubmittedText] = useState('');
  const typedText = inputText.trim().replace(/\s+/g, ' ');
  const debouncedText = useDebouncedValue(typedText, DEBOUNCE_DELAY_MS);
  const searchText = typedText === submittedText ? submittedText : debouncedText;
  const controls = useListControls({q: searchText});
  useSaveOnResultOpen(searchText);

  /** Searches for `text` without waiting for the debounce, and saves it. */
  function submitSearch(text: string) {
    if (isSearchable(text)) {
      setInputText(text);
      setSubmittedText(text);
      dispatch(saveRecentSearch(text));
      Keyboard.dismiss();
    }
  }

  return (
    <Screen
      header={
        <SearchField
          value={inputText}
          onChangeText={setInputText}
          onSubmit={() => submitSearch(typedText)}
        />
      }>
      {isSearchable(typedText) ? (
        <>
          <ListToolbar controls={controls} />
          {isSearchable(searchText) && <ProductResultList controls={controls} />}
        </>
      ) : (
        <RecentSearches minQueryLength={MIN_QUERY_LENGTH} onSelect={submitSearch} />
      )}
    </Screen>
  );
}
