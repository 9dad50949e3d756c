import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '@/components/EmptyState';
import {Screen} from '@/components/Screen';
import {SearchField} from '@/components/SearchField';
import {useDebouncedValue} from '@/hooks/useDebouncedValue';

import {SearchResults} from './components/SearchResults';

const DEBOUNCE_DELAY_MS = 300;
const MIN_QUERY_LENGTH = 2;

export function SearchScreen() {
  const {t} = useTranslation();
  const [inputText, setInputText] = useState('');
  const searchText = useDebouncedValue(inputText.trim(), DEBOUNCE_DELAY_MS);

  return (
    <Screen header={<SearchField value={inputText} onChangeText={setInputText} />}>
      {searchText.length >= MIN_QUERY_LENGTH ? (
        <SearchResults key={searchText} searchText={searchText} />
      ) : (
        <EmptyState
          icon="magnify"
          title={t('shop.searchPromptTitle')}
          help={t('shop.searchPromptHelp', {minLength: MIN_QUERY_LENGTH})}
        />
      )}
    </Screen>
  );
}
