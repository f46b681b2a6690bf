import { I18n } from 'i18n-js';
import { en } from './en';
import { hi } from './hi';

export const LANGUAGES = ['en', 'hi'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', hi: 'हिन्दी' };

type KeyPath<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string | { one: string; other: string }
    ? Key
    : `${Key}.${KeyPath<Tree[Key]>}`;
}[keyof Tree & string];

export type TranslationKey = KeyPath<typeof en>;
export type TranslationValues = Record<string, string | number>;

/** `values.count` selects between the `one` and `other` forms. */
export type Translate = (key: TranslationKey, values?: TranslationValues) => string;

/** Text that is translated when it is shown, such as a validation message. */
export type Message = { key: TranslationKey; values?: TranslationValues };

const i18n = new I18n({ en, hi });

// The default replaces one placeholder after another, which would expand "%{count}" typed into a title.
i18n.interpolate = (_, template, values) =>
  template.replace(/%\{(\w+)\}/g, (placeholder, name: string) => String(values[name] ?? placeholder));

export function createTranslate(language: Language): Translate {
  return (key, values) => i18n.t(key, { ...values, locale: language });
}

export function createMessage(key: TranslationKey, values?: TranslationValues): Message {
  return { key, values };
}

/** Returns the first supported language of `languageCodes`, or English. */
export function selectLanguage(languageCodes: string[]): Language {
  const supportedLanguages = languageCodes.flatMap((code) =>
    LANGUAGES.filter((language) => language === code),
  );
  return supportedLanguages[0] ?? 'en';
}
