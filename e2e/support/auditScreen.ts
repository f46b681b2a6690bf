import type { Page } from '@playwright/test';

/** Describes each visible touch target that lacks a role or a label, is nested, or is smaller than 44 points. */
export function auditScreen(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const targetSelector = '[tabindex="0"], button, input:not([type=file]), textarea';
    const targets = [...document.querySelectorAll<HTMLElement>(targetSelector)].filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'),
    );
    return targets.flatMap((element) => {
      const label = element.ariaLabel;
      const { offsetWidth, offsetHeight } = element;
      const problems = [
        !label && 'no label',
        element.tagName === 'DIV' && !element.role && 'no role',
        element.parentElement?.closest('button, [role=radio], [role=checkbox]') && 'nested in another target',
        element.role !== 'slider' &&
          Math.min(offsetWidth, offsetHeight) < 44 &&
          `size=${offsetWidth}x${offsetHeight}`,
      ];
      return problems
        .filter(Boolean)
        .map((problem) => `${label ?? element.outerHTML.slice(0, 120)}: ${problem}`);
    });
  });
}
