import { createContext, use } from 'react';
import { createFormatters, type Formatters } from '@/locales/formatters';
import { createTranslate, type Language, type Translate } from '@/locales/translate';

export interface Translation extends Formatters {
  language: Language;
  t: Translate;
}

export function createTranslation(language: Language, uses24HourClock: boolean): Translation {
  return { language, t: createTranslate(language), ...createFormatters(language, uses24HourClock) };
}

export const TranslationContext = createContext<Translation | null>(null);

export function useTranslation(): Translation {
  const translation = use(TranslationContext);
  if (!translation) throw new Error('useTranslation requires a TranslationContext provider');
  return translation;
}
