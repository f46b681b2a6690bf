import { readInitialOptions } from '@/features/tools/forms/readInitialOptions';
import { pageNumbersSchema } from '@/services/tools/optionSchemas';

it('replaces an invalid field with its default and keeps the valid one', () => {
  expect(readInitialOptions(pageNumbersSchema, { position: 'nowhere', startNumber: 5 })).toEqual({
    position: 'bottomCenter',
    startNumber: 5,
  });
});

it('drops a field that the schema does not have', () => {
  expect(readInitialOptions(pageNumbersSchema, { dpi: 300 })).not.toHaveProperty('dpi');
});

it('reads a number typed in Devanagari digits', () => {
  expect(readInitialOptions(pageNumbersSchema, { startNumber: ' १२ ' }).startNumber).toBe(12);
});
