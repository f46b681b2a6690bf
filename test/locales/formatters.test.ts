import { createFormatters } from '@/locales/formatters';

const english = createFormatters('en', false);
const hindi = createFormatters('hi', false);

it.each([
  [0, '12:00 AM', 'रात 12:00'],
  [485, '8:05 AM', 'सुबह 8:05'],
  [720, '12:00 PM', 'दोपहर 12:00'],
  [1110, '6:30 PM', 'शाम 6:30'],
  [1440, '12:00 AM', 'रात 12:00'],
])('formats minuteOfDay=%d', (minuteOfDay, expectedEnglish, expectedHindi) => {
  expect([english.formatTime(minuteOfDay), hindi.formatTime(minuteOfDay)]).toEqual([
    expectedEnglish,
    expectedHindi,
  ]);
});

it('follows the 24-hour setting', () => {
  expect(createFormatters('hi', true).formatTime(1110)).toBe('18:30');
});

it('formats a Hindi date with the full month name', () => {
  expect(hindi.formatDate('2027-01-11', 'short')).toBe('11 जनवरी');
});

it('adds the year to a date of another year', () => {
  expect(english.formatRelativeDate('2026-12-20', '2027-01-11')).toBe('20 Dec 2026');
});

it.each([
  [0, '0 KB'],
  [20, '1 KB'],
  [49_900, '50 KB'],
  [999_600, '1 MB'],
  [8_400_000, '8.4 MB'],
  [1_250_000_000, '1.3 GB'],
])('formats sizeBytes=%d as %s', (sizeBytes, expectedText) => {
  expect(english.formatFileSize(sizeBytes)).toBe(expectedText);
});
