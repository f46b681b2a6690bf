import fc from 'fast-check';
import { findMismatch, type MeasuredFile } from '@/features/applications/findMismatch';

const PHOTO = { format: 'jpg', widthPx: 200, heightPx: 230, minSizeKb: 20, maxSizeKb: 50 } as const;
const FITTING_PHOTO: MeasuredFile = {
  format: 'jpg',
  imageSize: { widthPx: 200, heightPx: 230 },
  sizeBytes: 30_000,
};
const PARAMETERS = { seed: 8, numRuns: 1000 };

it.each([
  [20_479, 'tooSmall'],
  [20_480, undefined],
  [50_000, undefined],
  [50_001, 'tooLarge'],
])('judges %i bytes against 20 to 50 KB as %s', (sizeBytes, expectedMismatch) => {
  expect(findMismatch(PHOTO, { ...FITTING_PHOTO, sizeBytes })).toBe(expectedMismatch);
});

it('refuses another format', () => {
  expect(findMismatch(PHOTO, { ...FITTING_PHOTO, format: 'webp' })).toBe('format');
});

it('refuses an encrypted PDF', () => {
  expect(findMismatch({ format: 'pdf' }, { format: 'pdf', sizeBytes: 900, isEncrypted: true })).toBe(
    'protected',
  );
});

it('accepts any height when only widthPx is required', () => {
  expect(findMismatch({ format: 'jpg', widthPx: 200 }, FITTING_PHOTO)).toBeUndefined();
});

it('accepts the maximum of a range whose two readings do not overlap', () => {
  const requirement = { format: 'pdf', minSizeKb: 49, maxSizeKb: 50 } as const;
  expect(findMismatch(requirement, { format: 'pdf', sizeBytes: 50_000 })).toBeUndefined();
});

it('accepts a size exactly when it is in range at both 1,000 and 1,024 bytes per KB', () => {
  const cases = fc
    .record({ minSizeKb: fc.integer({ min: 1, max: 1000 }), spanKb: fc.integer({ min: 25, max: 1000 }) })
    .chain(({ minSizeKb, spanKb }) =>
      fc.record({
        minSizeKb: fc.constant(minSizeKb),
        maxSizeKb: fc.constant(minSizeKb + spanKb),
        limitBytes: fc.constantFrom(
          ...[1000, 1024].flatMap((unit) => [minSizeKb * unit, (minSizeKb + spanKb) * unit]),
        ),
        offsetBytes: fc.oneof(fc.integer({ min: -2, max: 2 }), fc.integer({ min: -900, max: 100_000 })),
      }),
    );
  fc.assert(
    fc.property(cases, ({ minSizeKb, maxSizeKb, limitBytes, offsetBytes }) => {
      const sizeBytes = limitBytes + offsetBytes;
      const isInRange = [1000, 1024].every(
        (unit) => sizeBytes / unit >= minSizeKb && sizeBytes / unit <= maxSizeKb,
      );
      const mismatch = findMismatch({ format: 'pdf', minSizeKb, maxSizeKb }, { format: 'pdf', sizeBytes });
      expect(mismatch === undefined).toBe(isInRange);
    }),
    PARAMETERS,
  );
});

it('accepts the required pixels and no others', () => {
  const offset = fc.integer({ min: -2, max: 2 });
  const dimension = fc.integer({ min: 16, max: 10_000 });
  fc.assert(
    fc.property(dimension, dimension, offset, offset, (widthPx, heightPx, widthOffset, heightOffset) => {
      const imageSize = { widthPx: widthPx + widthOffset, heightPx: heightPx + heightOffset };
      expect(
        findMismatch({ format: 'png', widthPx, heightPx }, { format: 'png', sizeBytes: 1, imageSize }),
      ).toBe(widthOffset === 0 && heightOffset === 0 ? undefined : 'dimensions');
    }),
    PARAMETERS,
  );
});
