import {act, fireEvent, screen} from '@testing-library/react-native';

import {
  saveRecentSearch,
  selectRecentSearches,
} from '@/features/recentSearches/recentSearchesSlice';
import {endSession} from '@/features/session/sessionSlice';
import {getTexts, pressButton} from '@/testing/interactions';
import {renderSearch, typeSearchText} from '@/testing/shopActions';

/** Opens Search with `searchTexts` saved, oldest first. */
async function renderRecentSearches(searchTexts: string[]) {
  const app = await renderSearch();
  await act(async () => searchTexts.forEach(text => app.store.dispatch(saveRecentSearch(text))));
  return app;
}

async function submitSearch(text: string) {
  await typeSearchText(text);
  await act(async () => fireEvent(screen.getByLabelText('Search the shop'), 'submitEditing'));
}

it('saves a submitted search without extra spaces', async () => {
  const {store} = await renderSearch();

  await submitSearch(' rattan  mirror ');

  expect(selectRecentSearches(store.getState())).toEqual(['rattan mirror']);
});

it('does not save a submitted text of one character', async () => {
  const {store} = await renderSearch();

  await submitSearch('r');

  expect(selectRecentSearches(store.getState())).toEqual([]);
});

it('saves only the search whose result is opened', async () => {
  const {store} = await renderSearch();
  await typeSearchText('zz');
  await screen.findByText('No matches');
  await typeSearchText('ratt');

  await pressButton(/^Rattan Mirror/);

  expect(selectRecentSearches(store.getState())).toEqual(['ratt']);
});

it('does not save a search that is left with Back', async () => {
  const {store} = await renderSearch();
  await typeSearchText('ratt');
  await screen.findByText('Rattan Mirror');

  await pressButton('Back');

  expect(selectRecentSearches(store.getState())).toEqual([]);
});

it('repeats a recent search', async () => {
  await renderRecentSearches(['ratt']);

  await pressButton('ratt');

  expect(await screen.findByText('Rattan Mirror')).toBeVisible();
});

it('moves a repeated search to the top, ignoring case', async () => {
  await renderRecentSearches(['rug', 'vase', 'Rug']);

  expect(getTexts(/^(rug|vase)$/i)).toEqual(['Rug', 'vase']);
});

it('keeps the latest eight', async () => {
  await renderRecentSearches(['q1', 'q2', 'q3', 'q4', 'q5', 'q6', 'q7', 'q8', 'q9']);

  expect(getTexts(/^q\d$/)).toEqual(['q9', 'q8', 'q7', 'q6', 'q5', 'q4', 'q3', 'q2']);
});

it('removes one search', async () => {
  await renderRecentSearches(['rug', 'vase']);

  await pressButton('Remove rug from recent searches');

  expect(getTexts(/^(rug|vase)$/)).toEqual(['vase']);
});

it('clears all searches', async () => {
  await renderRecentSearches(['rug', 'vase']);

  await pressButton('Clear all');

  expect(screen.getByText('What are you looking for?')).toBeVisible();
});

it('keeps the searches of a guest after a restart', async () => {
  const {closeApp} = await renderRecentSearches(['rug']);
  await closeApp();

  await renderSearch();

  expect(await screen.findByRole('button', {name: 'rug'})).toBeVisible();
});

it('erases the searches when the session ends', async () => {
  const {store} = await renderRecentSearches(['rug']);

  await act(async () => store.dispatch(endSession()));

  expect(screen.getByText('What are you looking for?')).toBeVisible();
});
