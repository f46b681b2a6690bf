import { getExcerpt } from '@/features/journal/getExcerpt';

it('joins the first lines without a query', () => {
  expect(getExcerpt('\nFirst line.\n\nSecond line.')).toBe('First line. Second line.');
});

it('starts five words before the match', () => {
  expect(getExcerpt('a b c d e f g h Exam i', 'exam')).toBe('… d e f g h Exam i');
});
