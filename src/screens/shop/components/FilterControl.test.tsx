import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {upsertSpace} from '@/features/spaces/spacesSlice';
import {fillFields, getTexts, pressButton, selectChip} from '@/testing/interactions';
import {renderProductList, renderSearch, typeSearchText} from '@/testing/shopActions';
import {addSpace, HALL_CORNER} from '@/testing/spaceActions';

import {buildProduct, catalogData} from '../../../../dev/inMemoryApi/catalog';

const ALL_NAMES = ['Floor Mirror', 'Raffia Mirror', 'Pebble Mirror'];

const expectProductNames = (names: string[]) =>
  waitFor(() => expect(getTexts(/ Mirror$/).sort()).toEqual([...names].sort()));

async function applyPriceRange(minText: string, maxText: string) {
  await pressButton(/^Filters/);
  await fillFields({'Min price (GHS)': minText, 'Max price (GHS)': maxText});
  await pressButton('Show results');
}

async function applyInStockFilter() {
  await pressButton(/^Filters/);
  await act(async () => fireEvent.press(screen.getByRole('checkbox', {name: 'In stock only'})));
  await pressButton('Show results');
}

beforeEach(() => {
  catalogData.products = [
    buildProduct({name: 'Floor Mirror', price_pesewas: 265000, width_cm: 105}),
    buildProduct({name: 'Raffia Mirror', price_pesewas: 54000, width_cm: 78}),
    buildProduct({name: 'Pebble Mirror', price_pesewas: 110000, width_cm: null, stock_qty: 0}),
  ];
});

it('filters by a price range typed in cedis', async () => {
  await renderProductList();

  await applyPriceRange('GHS 600', '1,500');

  await expectProductNames(['Pebble Mirror']);
});

it('filters out products that are out of stock', async () => {
  await renderProductList();

  await applyInStockFilter();

  await expectProductNames(['Floor Mirror', 'Raffia Mirror']);
});

it('shows an error when the minimum is above the maximum', async () => {
  await renderProductList();

  await applyPriceRange('1,500', '600');

  expect(await screen.findByText('Minimum is above maximum')).toBeVisible();
});

it('removes the range error once the maximum is corrected', async () => {
  await renderProductList();
  await applyPriceRange('1,500', '600');
  await screen.findByText('Minimum is above maximum');

  await fillFields({'Max price (GHS)': '6000'});

  await waitFor(() => expect(screen.queryByText('Minimum is above maximum')).not.toBeOnTheScreen());
});

it('counts the active filters', async () => {
  await renderProductList();

  await applyPriceRange('500', '3000');
  await applyInStockFilter();

  expect(await screen.findByRole('button', {name: 'Filters, 2 active'})).toBeVisible();
});

it('removes every filter on Reset', async () => {
  await renderProductList();
  await applyPriceRange('600', '1500');

  await pressButton(/^Filters/);
  await pressButton('Reset');

  await expectProductNames(ALL_NAMES);
});

it('offers to clear filters that match nothing', async () => {
  await renderProductList();
  await applyPriceRange('', '10');

  await pressButton('Clear filters');

  await expectProductNames(ALL_NAMES);
});

it('keeps the filters of Search when the text is replaced', async () => {
  await renderSearch();
  await typeSearchText('floor');
  await applyPriceRange('', '600');

  await pressButton('Clear search');
  await typeSearchText('mirror');

  await expectProductNames(['Raffia Mirror']);
});

it('filters by a space that is added in the sheet', async () => {
  await renderProductList();
  await pressButton('Filters');

  await addSpace({Name: 'Hall corner', Width: '90'});
  await pressButton('Show results');

  await expectProductNames(['Raffia Mirror']);
});

it('keeps a typed price while a space is added', async () => {
  await renderProductList();
  await pressButton('Filters');
  await fillFields({'Max price (GHS)': '1,500'});

  await addSpace({Name: 'Hall corner', Width: '90'});

  expect(await screen.findByLabelText('Max price (GHS)')).toHaveDisplayValue('1,500');
});

describe('with a space filter', () => {
  beforeEach(async () => {
    const {store} = await renderProductList();
    await act(async () => {
      store.dispatch(upsertSpace(HALL_CORNER));
      store.dispatch(upsertSpace({...HALL_CORNER, id: 'porch', name: 'Porch'}));
    });
    await pressButton('Filters');
    await selectChip('Hall corner');
    await pressButton('Show results');
    await expectProductNames(['Raffia Mirror']);
  });

  it('checks an opened product against that space', async () => {
    await pressButton(/^Raffia Mirror/);

    expect(await screen.findByText('Fits Hall corner, 12 cm to spare')).toBeVisible();
  });

  it('follows an edit of the space', async () => {
    await pressButton(/^Filters/);
    await pressButton(/^Edit Hall corner/);
    await fillFields({Width: '110'});
    await pressButton('Save space');
    await pressButton('Close');

    await expectProductNames(['Floor Mirror', 'Raffia Mirror']);
  });

  it('drops the filter when the space is deleted', async () => {
    await pressButton(/^Filters/);
    await pressButton(/^Edit Hall corner/);
    await pressButton('Delete space');
    await pressButton('Delete');
    await pressButton('Close');

    await expectProductNames(ALL_NAMES);
  });
});
