import {checkFit, formatFit} from './fit';

const HALL_CORNER = {name: 'Hall corner', width_cm: 90, depth_cm: 45, height_cm: 200};

it.each([
  [78, 30, 100, 'Fits Hall corner, 12 cm to spare'],
  [40, 42, 100, 'Fits Hall corner, 3 cm to spare'],
  [89.9, 30, 100, 'Fits Hall corner, 0.1 cm to spare'],
  [90, 45, 200, 'Fits Hall corner, with nothing to spare'],
  [90.01, 30, 100, '0.01 cm too wide'],
  [105, 30, 100, '15 cm too wide'],
  [40, 80, 100, '35 cm too deep'],
  [105, 30, 210, '15 cm too wide, 10 cm too tall'],
  [105, 30, null, '15 cm too wide'],
  [78, 30, null, 'Fit unknown: no height listed'],
  [78, null, null, 'Fit unknown: no depth or height listed'],
])('reports %p × %p × %p in 90 × 45 × 200 as %p', (width_cm, depth_cm, height_cm, expected) => {
  const fit = checkFit({width_cm, depth_cm, height_cm}, HALL_CORNER);

  expect(formatFit(fit, HALL_CORNER.name)).toBe(expected);
});

it('keeps interpolation syntax in a space name as text', () => {
  expect(formatFit({status: 'fits', spareCm: 12}, '$t(shop.total)')).toBe(
    'Fits $t(shop.total), 12 cm to spare',
  );
});

it('ignores the axes that the space does not limit', () => {
  const product = {width_cm: 78, depth_cm: 500, height_cm: null};
  const space = {width_cm: 90, depth_cm: null, height_cm: null};

  expect(checkFit(product, space)).toEqual({status: 'fits', spareCm: 12});
});
