import {buildFilterFormValues, createFilterFormSchema} from './filterForm';
import {EMPTY_FILTERS} from './productFilters';

function parsePriceRange(minText: string, maxText: string) {
  const values = {...EMPTY_FILTERS, minPricePesewas: minText, maxPricePesewas: maxText};
  return createFilterFormSchema().safeParse(values);
}

it.each([
  ['', ' ', null, null],
  ['900', '1,500', 90000, 150000],
  ['GHS 1500', 'GH₵1,500.50', 150000, 150050],
  ['80', '80', 8000, 8000],
  ['', '0', null, 0],
])('parses the range %p to %p', (minText, maxText, minPricePesewas, maxPricePesewas) => {
  expect(parsePriceRange(minText, maxText).data).toMatchObject({minPricePesewas, maxPricePesewas});
});

it.each([
  ['1,500', '900', 'minPricePesewas', 'Minimum is above maximum'],
  ['cheap', '900', 'minPricePesewas', 'Enter cedis, like 1,500'],
  ['100', '-5', 'maxPricePesewas', 'Enter cedis, like 1,500'],
  ['', '100,000,001', 'maxPricePesewas', 'At most GHS 100,000,000.00'],
])('rejects the range %p to %p', (minText, maxText, field, message) => {
  expect(parsePriceRange(minText, maxText).error?.issues).toMatchObject([{path: [field], message}]);
});

it('formats applied prices as plain numbers', () => {
  const filters = {...EMPTY_FILTERS, minPricePesewas: 100000, maxPricePesewas: 150050};

  expect(buildFilterFormValues(filters)).toMatchObject({
    minPricePesewas: '1000',
    maxPricePesewas: '1500.50',
  });
});
