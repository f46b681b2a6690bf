export const UNITS_PER_EM = 1000;

export interface PathSegment {
  /** The SVG command: move, line, cubic curve or close. */
  command: 'M' | 'L' | 'C' | 'Z';
  coordinates: number[];
}

/** Shaped text in `UNITS_PER_EM` units. The origin is the top left corner of its ink, and y points down. */
export interface TextOutline {
  /** One path for all glyphs, filled by the nonzero rule, so that overlaps do not darken when translucent. */
  segments: PathSegment[];
  width: number;
  height: number;
}

export function formatSvgPath({ segments }: TextOutline): string {
  return segments.map(({ command, coordinates }) => command + coordinates.join(' ')).join('');
}
