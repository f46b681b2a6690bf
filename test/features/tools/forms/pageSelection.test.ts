import { getRangePresets, selectPages, togglePage } from '@/features/tools/forms/pageSelection';
import { createTranslate } from '@/locales/translate';

it.each([
  ['splitPdf', '1-3, 5', 'Makes 2 files'],
  ['extractPages', '१-३, ५', 'The new PDF has 4 pages'],
  ['deletePages', '2-', '1 page will be left'],
  ['deletePages', '1-7', 'At least one page must stay.'],
  ['splitPdf', '1-3, 9', '“9” is outside this PDF, which ends at page 7.'],
  ['splitPdf', '5-3', '“5-3” is backwards. Put the smaller number first.'],
] as const)('describes %s with "%s" of 7 pages', (toolId, text, expectedText) => {
  const { key, values } = selectPages(toolId, text, 7).message;
  expect(createTranslate('en')(key, values)).toBe(expectedText);
});

it.each([
  ['extractPages', '1-2, 4', 3, '1-4'],
  ['extractPages', '1-3', 2, '1,3'],
  ['extractPages', '5', 1, '1,5'],
  ['deletePages', '5', 5, ''],
  ['splitPdf', '1-2, 4', 3, '1-3,4'],
  ['splitPdf', '1,2,3,4', 4, '1,2,3'],
  ['splitPdf', 'nonsense', 2, '2'],
] as const)('in %s, toggles "%s" by page %i to "%s"', (toolId, text, pageNumber, expectedText) => {
  expect(togglePage(toolId, text, 7, pageNumber)).toBe(expectedText);
});

it.each([
  ['splitPdf', 5, ['1,2,3,4,5', '1-3,4-5']],
  ['extractPages', 5, ['1,3,5', '2,4']],
  ['splitPdf', 1, []],
] as const)('offers presets for %s with pageCount=%i', (toolId, pageCount, expectedTexts) => {
  expect(getRangePresets(toolId, pageCount).map(({ text }) => text)).toEqual(expectedTexts);
});
