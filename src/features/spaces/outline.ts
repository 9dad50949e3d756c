import type {Axis, Dimensions} from '@/utils/dimensions';
import type {Size} from '@/utils/geometry';

import {getClearances} from './fit';

type Projection = {view: 'front' | 'top' | 'side'; xAxis: Axis; yAxis: Axis};

type Outline = Projection & {spaceSize: Size; productSize: Size};

const FRONT: Projection = {view: 'front', xAxis: 'width_cm', yAxis: 'height_cm'};
const TOP: Projection = {view: 'top', xAxis: 'width_cm', yAxis: 'depth_cm'};
const SIDE: Projection = {view: 'side', xAxis: 'depth_cm', yAxis: 'height_cm'};

/** Chooses a view that shows the smallest clearance and, if possible, two known product lengths. */
function chooseProjection(product: Dimensions, space: Dimensions): Projection {
  const [smallestClearance] = getClearances(product, space).sort(
    (first, second) => first.clearanceCm - second.clearanceCm,
  );
  switch (smallestClearance?.axis) {
    case 'depth_cm':
      return product.width_cm === null ? SIDE : TOP;
    case 'height_cm':
      return product.width_cm === null ? SIDE : FRONT;
    case 'width_cm':
      return product.height_cm === null ? TOP : FRONT;
    default:
      // No axis has both lengths, so the view shows the limits of the space.
      return space.height_cm === null ? TOP : FRONT;
  }
}

/**
 * Scales the product and the space by one factor, so that the longest length is `canvasSize`
 * points. An unlimited axis of the space spans the canvas; an unknown axis of the product is 0.
 */
export function buildOutline(product: Dimensions, space: Dimensions, canvasSize: number): Outline {
  const projection = chooseProjection(product, space);
  const {xAxis, yAxis} = projection;
  const lengthsCm = [product[xAxis], product[yAxis], space[xAxis], space[yAxis]];
  const maxLengthCm = Math.max(...lengthsCm.filter(lengthCm => lengthCm !== null));

  function scaleSize(dimensions: Dimensions, defaultSize: number): Size {
    const scaleLength = (lengthCm: number | null) =>
      lengthCm === null ? defaultSize : (lengthCm * canvasSize) / maxLengthCm;
    return {width: scaleLength(dimensions[xAxis]), height: scaleLength(dimensions[yAxis])};
  }

  return {
    ...projection,
    spaceSize: scaleSize(space, canvasSize),
    productSize: scaleSize(product, 0),
  };
}
