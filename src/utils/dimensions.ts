export const AXES = ['width_cm', 'depth_cm', 'height_cm'] as const;

export type Axis = (typeof AXES)[number];
export type Dimensions = Record<Axis, number | null>;

/** Returns `W 88 × D 82 × H 76 cm` without the unknown dimensions, or null if all are unknown. */
export function formatDimensions({width_cm, depth_cm, height_cm}: Dimensions): string | null {
  const parts = Object.entries({W: width_cm, D: depth_cm, H: height_cm})
    .filter(([, lengthCm]) => lengthCm !== null)
    .map(([axis, lengthCm]) => `${axis} ${lengthCm}`);
  return parts.length > 0 ? `${parts.join(' × ')} cm` : null;
}

// At most two decimals, as for products. `1,200` could be 1.2 or 1200, so it does not match.
const CENTIMETRES_PATTERN = /^(\d+(?:[.,]\d{0,2})?)\s*(?:cms?\.?)?$/i;

/** Parses centimetres as people type them (`90`, `90.5`, `90,5`, `90 cm`), or returns null. */
export function parseCentimetres(text: string): number | null {
  const numberText = CENTIMETRES_PATTERN.exec(text.trim())?.[1];
  return numberText === undefined ? null : Number(numberText.replace(',', '.'));
}
