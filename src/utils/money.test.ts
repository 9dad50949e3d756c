import {formatPesewas, parseCedis} from './money';

it.each([
  [0, 'GHS 0.00'],
  [5, 'GHS 0.05'],
  [125000, 'GHS 1,250.00'],
  [125000000, 'GHS 1,250,000.00'],
])('formats %i pesewas as %s', (amountPesewas, expectedText) => {
  expect(formatPesewas(amountPesewas)).toBe(expectedText);
});

it.each([
  ['1,500', 150000],
  ['GHS 1500', 150000],
  ['GH₵1,500.50', 150050],
  [' 1 500.5 cedis', 150050],
])('parses "%s" as %i pesewas', (text, expectedPesewas) => {
  expect(parseCedis(text)).toBe(expectedPesewas);
});

it.each(['', '1,50', '1.500', '-5', '$100', '5k'])('rejects the amount "%s"', text => {
  expect(parseCedis(text)).toBeNull();
});
