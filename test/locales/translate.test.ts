import { en } from '@/locales/en';
import { hi } from '@/locales/hi';
import { createTranslate, selectLanguage } from '@/locales/translate';
import { flattenTexts } from '../support/flattenTexts';

const getPlaceholders = (text: string) => [...new Set(text.match(/%\{\w+\}/g))].sort();
const englishTexts = new Map(flattenTexts(en));
const hindiTexts = flattenTexts(hi);

it('uses the same placeholders in Hindi as in English', () => {
  const mismatches = hindiTexts.filter(
    ([key, text]) =>
      !key.endsWith('.one') && `${getPlaceholders(text)}` !== `${getPlaceholders(englishTexts.get(key)!)}`,
  );
  expect(mismatches).toEqual([]);
});

it('has no English word in a Hindi text', () => {
  // Abbreviations such as PDF and KB are written in Latin capitals in Hindi too.
  const exemptWords = /%\{\w+\}|\b(px|dpi|iPhone|iCloud|Android)\b/g;
  expect(hindiTexts.filter(([, text]) => /[a-z]{2}/.test(text.replace(exemptWords, '')))).toEqual([]);
});

it('inserts a value that looks like a placeholder as plain text', () => {
  expect(createTranslate('en')('common.time.morning', { time: '%{locale} $&' })).toBe('%{locale} $& AM');
});

it.each([
  [['hi', 'en'], 'hi'],
  [['ta', 'hi'], 'hi'],
  [['ta'], 'en'],
])('selects for the device languages %j the language %s', (languageCodes, expectedLanguage) => {
  expect(selectLanguage(languageCodes)).toBe(expectedLanguage);
});
