import {formatDimensions, parseCentimetres} from './dimensions';

it.each([
  ['90', 90],
  ['90.5', 90.5],
  ['90,5', 90.5],
  ['91.44', 91.44],
  ['90 cm', 90],
  [' 90CM ', 90],
  ['90.', 90],
])('parses %p as %p cm', (text, expectedCm) => {
  expect(parseCentimetres(text)).toBe(expectedCm);
});

it.each(['', 'cm', '-90', '1,200', '1.2 m', '36 in', '90 x 45', '9e1'])('rejects %p', text => {
  expect(parseCentimetres(text)).toBeNull();
});

it('formats only the known dimensions', () => {
  expect(formatDimensions({width_cm: 160, depth_cm: 230, height_cm: null})).toBe(
    'W 160 × D 230 cm',
  );
});
