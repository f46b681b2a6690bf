import fc from 'fast-check';
import { getUniqueFileName, sanitizeFileName, splitFileName } from '@/services/files/fileNames';

it.each([
  ['report.pdf', 'report', '.pdf'],
  ['scan.2027.JPEG', 'scan.2027', '.JPEG'],
  ['version 1.25', 'version 1.25', ''],
  ['.pdf', '.pdf', ''],
])('splits %s', (name, baseName, extension) => {
  expect(splitFileName(name)).toEqual({ baseName, extension });
});

it.each([
  ['अंकपत्र 100% #1.pdf', 'अंकपत्र 100% #1.pdf'],
  ['2026/27: "final".pdf', '2026_27_ _final_.pdf'],
  ['../secret.pdf', '_secret.pdf'],
  ['  .pdf', 'file.pdf'],
])('sanitizes %s to %s', (name, expectedName) => {
  expect(sanitizeFileName(name)).toBe(expectedName);
});

it('sanitizes any name to one path segment of at most 240 bytes', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', size: 'max', maxLength: 300 }), (baseName) => {
      const name = sanitizeFileName(`x${baseName}.pdf`);
      expect(name).toMatch(/^[^./\\][^/\\]*\.pdf$/);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(240);
    }),
    { seed: 1 },
  );
});

it('numbers a name that is used in any letter case', () => {
  expect(getUniqueFileName('Scan.pdf', ['scan.PDF', 'Scan (2).pdf'])).toBe('Scan (3).pdf');
});

it('keeps an unused name', () => {
  expect(getUniqueFileName('Scan.pdf', ['Scan.jpg'])).toBe('Scan.pdf');
});
