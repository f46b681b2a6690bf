import { findPlacements } from '@/services/pdf/compression/findPlacements';

const describePlacements = (content: string) =>
  findPlacements(content)?.map(({ name, matrix }) => `${name} ${matrix.join(' ')}`);

it('multiplies nested transforms', () => {
  expect(describePlacements('2 0 0 2 5 5 cm 0 30 -40 0 0 0 cm/A Do')).toEqual(['/A 0 60 -80 0']);
});

it('restores the transform at Q', () => {
  expect(describePlacements('q .5 0 0 .5 0 0 cm /A Do Q /B Do')).toEqual(['/A 0.5 0 0 0.5', '/B 1 0 0 1']);
});

it('ignores operators inside strings and names', () => {
  expect(describePlacements('q 2 0 0 2 0 0 cm (a \\) Q b)Tj /Q gs /A Do')).toEqual(['/A 2 0 0 2']);
});

it.each(['BI /W 1 ID x EI /A Do', '1 0 cm /A Do'])('returns undefined for %j', (content) => {
  expect(findPlacements(content)).toBeUndefined();
});
