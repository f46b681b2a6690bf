import { findEntriesForFiles, searchHubEntries } from '@/features/tools/hubEntries';

const getIds = (entries: { id: string }[]) => entries.map(({ id }) => id);

it('lists the 20 tools, Fit to size for PDFs and Compare', () => {
  expect(searchHubEntries(' ')).toHaveLength(22);
});

it.each([
  ['combine', ['mergePdf']],
  ['PASSWORD', ['protectPdf', 'unlockPdf']],
  ['पासवर्ड', ['protectPdf', 'unlockPdf']],
  ['फोटो rotate', ['rotateImage']],
  ['spreadsheet', []],
])('finds "%s" in either language', (query, expectedIds) => {
  expect(getIds(searchHubEntries(query))).toEqual(expectedIds);
});

it('offers no one-file tool for two images', () => {
  expect(getIds(findEntriesForFiles([{ kind: 'image' }, { kind: 'image' }]))).toEqual([
    'convertImagesToPdf',
    'compressImage',
    'resizeImage',
    'rotateImage',
    'convertImage',
    'fitImage',
  ]);
});

it('offers nothing for a PDF with an image', () => {
  expect(findEntriesForFiles([{ kind: 'pdf' }, { kind: 'image' }])).toEqual([]);
});
