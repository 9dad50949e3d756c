import {act, fireEvent, screen} from '@testing-library/react-native';

import {endSession} from '@/features/session/sessionSlice';
import {selectSpaces, type Space, upsertSpace} from '@/features/spaces/spacesSlice';
import {fillFields, getTexts, pressButton} from '@/testing/interactions';
import {renderApp} from '@/testing/renderApp';
import {addSpace, HALL_CORNER} from '@/testing/spaceActions';

async function renderSpaces(spaces: Space[] = []) {
  const app = await renderApp({tab: 'AccountTab', route: {name: 'Spaces'}});
  await act(async () => spaces.forEach(space => app.store.dispatch(upsertSpace(space))));
  return app;
}

it('shows the empty state without spaces', async () => {
  await renderSpaces();

  expect(screen.getByText('No spaces yet')).toBeVisible();
});

it('adds a space with one length left out', async () => {
  await renderSpaces();

  await addSpace({Name: 'Alcove', Width: '90,5', Height: '200 cm'});

  expect(await screen.findByText('W 90.5 × H 200 cm')).toBeVisible();
});

it('adds one space on a double tap', async () => {
  const {store} = await renderSpaces();
  await pressButton('Add a space');
  await fillFields({Name: 'Alcove', Width: '90'});
  const saveButton = screen.getByRole('button', {name: 'Save space'});

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(selectSpaces(store.getState())).toHaveLength(1);
});

it('keeps invalid text beside its error', async () => {
  await renderSpaces();

  await addSpace({Name: 'Alcove', Width: '3 feet'});

  expect(await screen.findByText('Enter cm, like 90.5')).toBeVisible();
  expect(screen.getByLabelText('Width')).toHaveDisplayValue('3 feet');
});

it('edits a space', async () => {
  await renderSpaces([HALL_CORNER]);

  await pressButton(/^Edit Hall corner/);
  await fillFields({Width: '120', Depth: ''});
  await pressButton('Save space');

  expect(getTexts(/^W \d/)).toEqual(['W 120 × H 200 cm']);
});

it('opens a blank form for a new space after an edit', async () => {
  await renderSpaces([HALL_CORNER]);
  await pressButton(/^Edit Hall corner/);
  await pressButton('Close');

  await addSpace({Name: 'Alcove', Width: '60'});

  expect(getTexts(/^W \d/)).toEqual(['W 60 cm', 'W 90 × D 45 × H 200 cm']);
});

it('deletes a space after confirmation', async () => {
  await renderSpaces([HALL_CORNER]);

  await pressButton(/^Edit Hall corner/);
  await pressButton('Delete space');
  await pressButton('Delete');

  expect(screen.getByText('No spaces yet')).toBeVisible();
});

it('asks before it discards typed text', async () => {
  await renderSpaces();
  await pressButton('Add a space');
  await fillFields({Name: 'Alcove'});

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Alcove');
});

it('states the limit in place of the add button at 20 spaces', async () => {
  await renderSpaces(Array.from({length: 20}, (_, index) => ({...HALL_CORNER, id: `${index}`})));

  expect(screen.getByText(/You can save up to 20 spaces/)).toBeVisible();
  expect(screen.queryByRole('button', {name: 'Add a space'})).not.toBeOnTheScreen();
});

it('keeps the spaces after a restart', async () => {
  const {closeApp} = await renderSpaces([HALL_CORNER]);
  await closeApp();

  await renderSpaces();

  expect(screen.getByText('Hall corner')).toBeVisible();
});

it('erases the spaces when the session ends', async () => {
  const {store} = await renderSpaces([HALL_CORNER]);

  await act(async () => store.dispatch(endSession()));

  expect(screen.queryByText('Hall corner')).toBeNull();
});
