import {formatPesewas} from './money';

it.each([
  [0, 'GHS 0.00'],
  [5, 'GHS 0.05'],
  [125000, 'GHS 1,250.00'],
  [125000000, 'GHS 1,250,000.00'],
])('formats %i pesewas as %s', (amountPesewas, expectedText) => {
  expect(formatPesewas(amountPesewas)).toBe(expectedText);
});
