import {clamp} from 'react-native-reanimated';

import type {Point, Size} from '@/utils/geometry';

const MAX_SCALE = 4;

/** `x` and `y` translate the photo's centre from the frame's centre. */
type Zoom = Point & {scale: number};

export const INITIAL_ZOOM: Zoom = {scale: 1, x: 0, y: 0};

/** Multiplies the scale by `factor`, keeping the content under `focalPoint` stationary. */
export function scaleZoom(zoom: Zoom, factor: number, focalPoint: Point, frame: Size): Zoom {
  'worklet';
  const scale = clamp(zoom.scale * factor, 1, MAX_SCALE);
  const appliedFactor = scale / zoom.scale;
  const focalX = focalPoint.x - frame.width / 2;
  const focalY = focalPoint.y - frame.height / 2;
  return {
    scale,
    x: focalX + (zoom.x - focalX) * appliedFactor,
    y: focalY + (zoom.y - focalY) * appliedFactor,
  };
}

/** Limits the translation to the part of the scaled photo that overflows `frame`. */
export function clampTranslation(zoom: Zoom, photoSize: Size, frame: Size): Zoom {
  'worklet';
  const maxX = Math.max(0, (photoSize.width * zoom.scale - frame.width) / 2);
  const maxY = Math.max(0, (photoSize.height * zoom.scale - frame.height) / 2);
  return {scale: zoom.scale, x: clamp(zoom.x, -maxX, maxX), y: clamp(zoom.y, -maxY, maxY)};
}
