import {buildOutline} from './outline';

const space = {width_cm: 90, depth_cm: 45, height_cm: 200};

it('scales the product and the space by one factor', () => {
  const outline = buildOutline({width_cm: 80, depth_cm: 4, height_cm: 60}, space, 100);

  expect(outline).toMatchObject({
    view: 'front',
    spaceSize: {width: 45, height: 100},
    productSize: {width: 40, height: 30},
  });
});

it('keeps a product that is larger than the space within the canvas', () => {
  const outline = buildOutline({width_cm: 400, depth_cm: 4, height_cm: 60}, space, 100);

  expect(outline.productSize).toEqual({width: 100, height: 15});
});

it('uses the top view when depth has the smallest clearance', () => {
  expect(buildOutline({width_cm: 50, depth_cm: 60, height_cm: 60}, space, 100).view).toBe('top');
});

it('uses the top view for a product without a height', () => {
  expect(buildOutline({width_cm: 85, depth_cm: 20, height_cm: null}, space, 100).view).toBe('top');
});

it('extends an unlimited axis of the space across the canvas', () => {
  const product = {width_cm: 45, depth_cm: 4, height_cm: 45};

  const outline = buildOutline(product, {width_cm: 90, depth_cm: null, height_cm: null}, 100);

  expect(outline.spaceSize).toEqual({width: 100, height: 100});
});

it('gives no size to a product without dimensions', () => {
  const outline = buildOutline({width_cm: null, depth_cm: null, height_cm: null}, space, 100);

  expect(outline.productSize).toEqual({width: 0, height: 0});
});

it.each([
  {limits: {width_cm: 90, depth_cm: null, height_cm: 200}, expectedView: 'front'},
  {limits: {width_cm: null, depth_cm: null, height_cm: 200}, expectedView: 'front'},
  {limits: {width_cm: null, depth_cm: 45, height_cm: null}, expectedView: 'top'},
])(
  'shows $limits from the $expectedView for a product without dimensions',
  ({limits, expectedView}) => {
    const product = {width_cm: null, depth_cm: null, height_cm: null};

    expect(buildOutline(product, limits, 100).view).toBe(expectedView);
  },
);
