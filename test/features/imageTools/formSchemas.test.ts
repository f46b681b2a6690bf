import type { Schema, ValidationError } from 'yup';
import {
  createCropFormSchema,
  createFitFormSchema,
  createResizeFormSchema,
  sizeLimitFormSchema,
} from '@/features/imageTools/formSchemas';
import type { InputFile } from '@/features/tools/inputs/InputFile';
import { createTranslate, type Message } from '@/locales/translate';

const t = createTranslate('en');
const imageSize = { widthPx: 400, heightPx: 200 };
const inputs = [{ imageSize }] as InputFile[];

function getErrors(schema: Schema, values: object): Record<string, string> {
  try {
    schema.validateSync(values, { abortEarly: false });
    return {};
  } catch (error) {
    const entries = (error as ValidationError).inner.map(({ path, errors }) => {
      const { key, values } = errors[0] as unknown as Message;
      return [path, t(key, values)];
    });
    return Object.fromEntries(entries);
  }
}

describe('createResizeFormSchema', () => {
  const schema = createResizeFormSchema(inputs);

  it('reads Devanagari digits, spaces and grouping commas', () => {
    expect(schema.validateSync({ widthPx: ' १६ ', heightPx: '10,000' })).toEqual({
      widthPx: 16,
      heightPx: 10_000,
    });
  });

  it.each(['15', '10001', '20.5', 'abc', '0'])('rejects widthPx=%j beside its field', (widthPx) => {
    expect(getErrors(schema, { widthPx, heightPx: '' })).toEqual({ widthPx: 'Enter 16 to 10,000.' });
  });

  it('requires one dimension', () => {
    expect(getErrors(schema, { widthPx: '', heightPx: ' ' })).toEqual({
      dimensions: 'Enter a width or a height.',
    });
  });

  it('names a derived size that is out of range', () => {
    expect(getErrors(schema, { widthPx: '', heightPx: '6000' })).toEqual({
      dimensions: 'The image would become 12000 × 6000 px. Each side must be 16 to 10,000 px.',
    });
  });
});

describe('sizeLimitFormSchema', () => {
  it('requires a maximum', () => {
    expect(getErrors(sizeLimitFormSchema, { minSizeKb: '', maxSizeKb: '' })).toEqual({
      maxSizeKb: 'Enter the largest size allowed.',
    });
  });

  it('compares the minimum and the maximum as numbers', () => {
    expect(getErrors(sizeLimitFormSchema, { minSizeKb: '100', maxSizeKb: '50' })).toEqual({
      minSizeKb: 'Must be less than “At most”.',
    });
  });
});

describe('createFitFormSchema', () => {
  const EMPTY_VALUES = { widthPx: '', heightPx: '', minSizeKb: '', maxSizeKb: '' };

  it('accepts a maximum size alone', () => {
    expect(createFitFormSchema(inputs).validateSync({ ...EMPTY_VALUES, maxSizeKb: '200' })).toEqual({
      maxSizeKb: 200,
    });
  });

  it('requires at least one value', () => {
    expect(Object.keys(getErrors(createFitFormSchema(inputs), EMPTY_VALUES))).toEqual(['dimensions']);
  });
});

describe('createCropFormSchema', () => {
  const schema = createCropFormSchema(imageSize);

  it('accepts a box that touches the far edges', () => {
    expect(schema.validateSync({ x: '300', y: '0', width: '100', height: '200' })).toEqual({
      x: 300,
      y: 0,
      width: 100,
      height: 200,
    });
  });

  it('names the width that remains after the left offset', () => {
    expect(getErrors(schema, { x: '300', y: '0', width: '101', height: '200' })).toEqual({
      width: 'Enter 1 to 100.',
    });
  });

  it('rejects an empty field', () => {
    expect(getErrors(schema, { x: '', y: '0', width: '100', height: '200' })).toEqual({
      x: 'Enter 0 to 399.',
    });
  });
});
