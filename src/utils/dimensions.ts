export type Dimensions = Record<'width_cm' | 'depth_cm' | 'height_cm', number | null>;

/** Returns `W 88 × D 82 × H 76 cm` without the unknown dimensions, or null if all are unknown. */
export function formatDimensions({width_cm, depth_cm, height_cm}: Dimensions): string | null {
  const parts = Object.entries({W: width_cm, D: depth_cm, H: height_cm})
    .filter(([, lengthCm]) => lengthCm !== null)
    .map(([axis, lengthCm]) => `${axis} ${lengthCm}`);
  return parts.length > 0 ? `${parts.join(' × ')} cm` : null;
}
