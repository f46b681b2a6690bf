import { matchesQuery } from '@/utils/matchesQuery';

it.each([
  ['in any order and case', 'Exam form upload', ' UPLOAD exam '],
  ['typed without the nukta', 'ज़रूरी फ़ाइल', 'जरूरी फाइल'],
  ['with Devanagari digits', 'Chapter 12', '१२'],
  ['with regular expression characters', 'Fees (100%)', '(100%'],
])('matches words %s', (_, text, query) => {
  expect(matchesQuery(text, query)).toBe(true);
});

it('does not match when one word is missing', () => {
  expect(matchesQuery('Exam form', 'exam fees')).toBe(false);
});
