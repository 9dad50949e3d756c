export type Size = {width: number; height: number};
export type Point = {x: number; y: number};
export type Rect = Size & {left: number; top: number};

/** Returns the largest rectangle of `aspectRatio` that fits in `frame`, centred in it. */
export function fitRect(aspectRatio: number, frame: Size): Rect {
  const width = Math.min(frame.width, frame.height * aspectRatio);
  const height = width / aspectRatio;
  return {left: (frame.width - width) / 2, top: (frame.height - height) / 2, width, height};
}
