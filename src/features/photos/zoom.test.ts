import {clampTranslation, INITIAL_ZOOM, scaleZoom} from './zoom';

const frame = {width: 400, height: 800};
const photoSize = {width: 400, height: 300};
const frameCenter = {x: 200, y: 400};

it('keeps the content under the focal point stationary', () => {
  expect(scaleZoom(INITIAL_ZOOM, 2, {x: 300, y: 350}, frame)).toEqual({scale: 2, x: -100, y: 50});
});

it.each([
  [0.5, 1],
  [10, 4],
])('limits a factor of %d to scale %d', (factor, expectedScale) => {
  expect(scaleZoom(INITIAL_ZOOM, factor, frameCenter, frame).scale).toBe(expectedScale);
});

it('stops a pan at the edge of the photo', () => {
  expect(clampTranslation({scale: 2, x: 900, y: 0}, photoSize, frame).x).toBe(200);
});

it('keeps the photo centred on an axis that it does not fill', () => {
  expect(clampTranslation({scale: 2, x: 0, y: 90}, photoSize, frame).y).toBe(0);
});
