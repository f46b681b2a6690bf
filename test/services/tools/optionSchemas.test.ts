import { protectPdfSchema } from '@/services/tools/optionSchemas';

it.each([
  ['a', 3, false],
  ['a', 4, true],
  ['a', 32, true],
  ['a', 33, false],
  ['🔒', 3, false],
  ['🔒', 32, true],
])('validates a newPassword of character=%s repeated %i times as %s', (character, count, isValid) => {
  expect(protectPdfSchema.isValidSync({ newPassword: character.repeat(count) })).toBe(isValid);
});
