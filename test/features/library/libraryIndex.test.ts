import fc from 'fast-check';
import { appendExtension, createDisplayName } from '@/features/library/displayNames';
import {
  getFileKey,
  parseFileKeys,
  resolveFileKeys,
  sortEntries,
  type IndexEntry,
} from '@/features/library/libraryIndex';

function createEntry(name: string, day = '11'): IndexEntry {
  return { id: 'abc', kind: 'pdf', createdAt: `2027-01-${day}T05:10:00.000Z`, name };
}

const getNames = (entries: IndexEntry[]) => entries.map(({ name }) => name);

it('finds and parses the key of any name', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      const entry = createEntry(createDisplayName(text, 'pdf'));
      expect(parseFileKeys(resolveFileKeys([getFileKey(entry)], ['abc']))).toEqual([entry]);
    }),
    { seed: 1 },
  );
});

it('sorts names by the value of their numbers, ignoring case', () => {
  const entries = ['page 10.pdf', 'Page 2.pdf', 'अंक.pdf', 'page.pdf'].map((name) => createEntry(name));
  expect(getNames(sortEntries(entries, 'nameAscending'))).toEqual([
    'page.pdf',
    'Page 2.pdf',
    'page 10.pdf',
    'अंक.pdf',
  ]);
});

it('keeps the outputs of one job in name order when the newest is first', () => {
  const entries = [createEntry('Old.pdf', '01'), createEntry('Scan 2.pdf'), createEntry('Scan 1.pdf')];
  expect(getNames(sortEntries(entries, 'newest'))).toEqual(['Scan 1.pdf', 'Scan 2.pdf', 'Old.pdf']);
});

it.each([
  ['photo.JPEG', 'png', 'photo.png'],
  ['Report v1.final', 'pdf', 'Report v1.final.pdf'],
  ['two\nlines.pdf', 'pdf', 'two lines.pdf'],
  ['', 'pdf', 'pdf.pdf'],
])('createDisplayName(%j, %j) returns %j', (name, format, expectedName) => {
  expect(createDisplayName(name, format)).toBe(expectedName);
});

it('does not repeat an extension that the user typed', () => {
  expect(appendExtension('Form.PDF ', '.pdf')).toBe('Form.pdf');
});
