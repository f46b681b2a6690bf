export interface Size {
  width: number;
  height: number;
}

/** Returns the largest size inside `bounds` whose width divided by its height is `aspectRatio`. */
export function fitAspectRatio(aspectRatio: number, bounds: Size): Size {
  'worklet';
  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  return { width, height: width / aspectRatio };
}
