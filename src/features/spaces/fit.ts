import {t} from 'i18next';

import {AXES, type Axis, type Dimensions} from '@/utils/dimensions';

/** `clearanceCm` is the space's length minus the product's: negative if the product is larger. */
type Clearance = {axis: Axis; clearanceCm: number};

type Fit =
  | {status: 'fits'; spareCm: number}
  | {status: 'too_large'; exceededAxes: Clearance[]}
  | {status: 'unknown'; unknownAxes: Axis[]};

/** Returns the clearance on each axis for which both lengths are known. */
export function getClearances(product: Dimensions, space: Dimensions): Clearance[] {
  return AXES.flatMap(axis => {
    const productCm = product[axis];
    const spaceCm = space[axis];
    if (productCm === null || spaceCm === null) {
      return [];
    }
    // Lengths have at most two decimals, so rounding removes only the floating-point error.
    return [{axis, clearanceCm: Math.round((spaceCm - productCm) * 100) / 100}];
  });
}

/**
 * Compares the axes that `space` limits, without rotating the product. The status is `fits` for
 * exactly the products that the server's `max_*_cm` filters return.
 */
export function checkFit(product: Dimensions, space: Dimensions): Fit {
  const clearances = getClearances(product, space);
  const exceededAxes = clearances.filter(({clearanceCm}) => clearanceCm < 0);
  if (exceededAxes.length > 0) {
    return {status: 'too_large', exceededAxes};
  }
  const unknownAxes = AXES.filter(axis => space[axis] !== null && product[axis] === null);
  if (unknownAxes.length > 0) {
    return {status: 'unknown', unknownAxes};
  }
  return {status: 'fits', spareCm: Math.min(...clearances.map(({clearanceCm}) => clearanceCm))};
}

export function formatFit(fit: Fit, spaceName: string): string {
  switch (fit.status) {
    case 'fits':
      return fit.spareCm === 0
        ? t('spaces.fit.fitsExactly', {name: spaceName})
        : t('spaces.fit.fits', {name: spaceName, spareCm: fit.spareCm});
    case 'too_large':
      return fit.exceededAxes
        .map(({axis, clearanceCm}) => t(`spaces.fit.excess.${axis}`, {excessCm: -clearanceCm}))
        .join(', ');
    case 'unknown': {
      const axisNames = fit.unknownAxes.map(axis => t(`spaces.axes.${axis}`).toLowerCase());
      return t('spaces.fit.unknown', {axes: axisNames.join(t('spaces.fit.axisSeparator'))});
    }
  }
}
