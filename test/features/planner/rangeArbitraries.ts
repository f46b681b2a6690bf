import fc from 'fast-check';

export const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 200 };

const rangeArbitrary = fc
  .tuple(fc.integer({ min: 0, max: 287 }), fc.integer({ min: 1, max: 240 }))
  .map(([step, durationMin]) => ({ startMin: step * 5, endMin: Math.min(step * 5 + durationMin, 1440) }));

export const rangesArbitrary = fc.array(rangeArbitrary, { maxLength: 30, size: 'max' });
