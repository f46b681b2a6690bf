import type { PDFName } from 'pdf-lib/cjs';
import { parseName } from '../reader/ObjectParser';

/** The linear part of a transformation matrix. Translation does not affect size. */
export type LinearMatrix = [number, number, number, number];

export interface Placement {
  name: PDFName;
  matrix: LinearMatrix;
}

const IDENTITY_MATRIX: LinearMatrix = [1, 0, 0, 1];

// Matches a literal string, in order to skip it, or one of the operators of interest.
const OPERATOR_PATTERN = /\((?:\\[^]|[^\\()]){0,1000}\)|(?<![^\s)\]>])(q|Q|cm|Do|BI)(?![^\s/(<[%])/g;
const MAX_OPERANDS_LENGTH = 160;

function multiplyMatrices([a1, b1, c1, d1]: LinearMatrix, [a2, b2, c2, d2]: LinearMatrix): LinearMatrix {
  return [a1 * a2 + b1 * c2, a1 * b2 + b1 * d2, c1 * a2 + d1 * c2, c1 * b2 + d1 * d2];
}

function getTextBefore(content: string, index: number): string {
  return content.slice(Math.max(0, index - MAX_OPERANDS_LENGTH), index).trim();
}

/** Returns the XObjects that `content` draws, or undefined when that cannot be determined reliably. */
export function findPlacements(content: string): Placement[] | undefined {
  const placements: Placement[] = [];
  const savedMatrices: LinearMatrix[] = [];
  let matrix = IDENTITY_MATRIX;
  for (const { 1: operator, index } of content.matchAll(OPERATOR_PATTERN)) {
    if (operator === undefined) continue;
    if (operator === 'q') {
      savedMatrices.push(matrix);
    } else if (operator === 'Q') {
      matrix = savedMatrices.pop() ?? matrix;
    } else if (operator === 'Do') {
      const name = getTextBefore(content, index).split('/').pop();
      placements.push({ name: parseName(`/${name}`), matrix });
    } else if (operator === 'cm') {
      const [a = NaN, b = NaN, c = NaN, d = NaN] = getTextBefore(content, index)
        .split(/\s+/)
        .slice(-6)
        .map(Number);
      matrix = multiplyMatrices([a, b, c, d], matrix);
      if (!matrix.every(Number.isFinite)) return undefined;
    } else {
      // The binary data of an inline image can look like operators.
      return undefined;
    }
  }
  return placements;
}
