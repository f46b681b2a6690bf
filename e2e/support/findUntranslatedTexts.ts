import type { Page } from '@playwright/test';
import { en } from '@/locales/en';
import { flattenTexts } from '@/test/support/flattenTexts';

const DATE_WORDS = /\b(AM|PM|Jan(uary)?|Feb(ruary)?|Dec(ember)?|(Mon|Tues|Wednes|Thurs|Fri|Satur|Sun)day)\b/;
const PLACEHOLDER = /%\{\w+\}/;

/** The English phrases between placeholders. Abbreviations such as PDF and px are the same in Hindi. */
const ENGLISH_PHRASES = flattenTexts(en)
  .flatMap(([, text]) => text.split(PLACEHOLDER))
  .map((phrase) => phrase.trim())
  .filter((phrase) => /[a-z]{3}/.test(phrase.replace(/dpi/g, '')));

/** Returns the texts and labels of a Hindi screen that contain an English phrase which the user did not enter. */
export async function findUntranslatedTexts(page: Page): Promise<string[]> {
  const { texts, userData } = await page.evaluate(() => {
    // A toast keeps the language in which it was shown.
    const elements = [...document.querySelectorAll<HTMLInputElement>('#root *')].filter(
      (element) => element.checkVisibility() && !element.closest('[data-testid=toastAnimatedContainer]'),
    );
    return {
      texts: elements.flatMap((element) => [
        element.ariaLabel,
        element.placeholder,
        element.childElementCount === 0 && element.textContent,
      ]),
      userData: [...Object.values(localStorage), ...elements.map((element) => element.value)].join('\n'),
    };
  });
  return [...new Set(texts.filter((text) => typeof text === 'string'))].filter((text) => {
    const appText = text.replace(/[\w ()%#/+-]+\.(pdf|jpg|png|webp|zip)\b/g, '');
    const words = ` ${appText.replace(/[,:·]/g, ' ')} `;
    return (
      appText.split(', ').some((part) => DATE_WORDS.test(part) && !userData.includes(part)) ||
      ENGLISH_PHRASES.some(
        (phrase) => (appText === phrase || words.includes(` ${phrase} `)) && !userData.includes(phrase),
      )
    );
  });
}
