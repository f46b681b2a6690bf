import {
  mixed,
  number,
  object,
  type NumberSchema,
  type Schema,
  type TestContext,
  type ValidationError,
} from 'yup';
import type { InputFile } from '@/features/tools/inputs/InputFile';
import { createMessage, type Message } from '@/locales/translate';
import { completeSize, isWithinDimensionLimits } from '@/services/image/imageGeometry';
import type { CropBox, ImageSize } from '@/services/interfaces/ImageCodec';
import { dimensionPx, SIZE_LIMIT_MESSAGE, sizeKb } from '@/services/tools/optionSchemas';
import { parseNumber } from '@/utils/parseNumber';
import type { FitRequirements } from './fitPresets';

type SizeLimits = Pick<FitRequirements, 'minSizeKb' | 'maxSizeKb'>;

/** Returns the text of a number field. */
export function formatFieldNumber(value: number | undefined): string {
  return value === undefined ? '' : String(value);
}

/** Parses a field's text, and reports any violation of the tool's own `rule` with one message. */
function createNumberField(rule: NumberSchema, message: Message): Schema<number | undefined> {
  return mixed<number>()
    .transform((value: unknown) => (typeof value === 'string' ? parseNumber(value) : value))
    .test({ name: 'rule', message, test: (value) => rule.isValidSync(value) });
}

export const dimensionField = createNumberField(
  dimensionPx,
  createMessage('imageTools.errors.invalidDimension'),
);
const sizeField = createNumberField(sizeKb, SIZE_LIMIT_MESSAGE);

export const sizeLimitFields = {
  maxSizeKb: sizeField,
  minSizeKb: sizeField.test({
    name: 'belowMaximum',
    message: createMessage('imageTools.errors.minimumNotBelowMaximum'),
    test: (minSizeKb, { parent }) => !minSizeKb || !parent.maxSizeKb || minSizeKb < parent.maxSizeKb,
  }),
};

/** The error has the path `dimensions`, because it concerns both fields. */
function validateOutputSizes(
  inputs: InputFile[],
  { widthPx, heightPx }: Partial<ImageSize>,
  context: TestContext,
): true | ValidationError {
  const isEntered = widthPx !== undefined || heightPx !== undefined;
  if (!isEntered || !dimensionPx.isValidSync(widthPx) || !dimensionPx.isValidSync(heightPx)) return true;
  const invalidSize = inputs
    .flatMap(({ imageSize }) => (imageSize ? [completeSize(imageSize, { widthPx, heightPx })] : []))
    .find((size) => !isWithinDimensionLimits(size));
  if (!invalidSize) return true;
  const message = createMessage('imageTools.errors.dimensionOutOfRange', { ...invalidSize });
  return context.createError({ path: 'dimensions', message });
}

export const sizeLimitFormSchema: Schema<SizeLimits> = object({
  ...sizeLimitFields,
  maxSizeKb: sizeField.test({
    name: 'required',
    message: createMessage('imageTools.errors.maximumRequired'),
    test: (maxSizeKb) => maxSizeKb !== undefined,
  }),
});

export function createResizeFormSchema(inputs: InputFile[]): Schema<Partial<ImageSize>> {
  return object({ widthPx: dimensionField, heightPx: dimensionField }).test('outputSize', (size, context) =>
    size.widthPx === undefined && size.heightPx === undefined
      ? context.createError({
          path: 'dimensions',
          message: createMessage('imageTools.errors.dimensionRequired'),
        })
      : validateOutputSizes(inputs, size, context),
  );
}

export function createFitFormSchema(inputs: InputFile[]): Schema<FitRequirements> {
  return object({ widthPx: dimensionField, heightPx: dimensionField, ...sizeLimitFields }).test(
    'outputSize',
    (requirements, context) =>
      Object.values(requirements).every((value) => value === undefined)
        ? context.createError({
            path: 'dimensions',
            message: createMessage('imageTools.errors.requirementMissing'),
          })
        : validateOutputSizes(inputs, requirements, context),
  );
}

function createWholeNumberField(minimum: number, maximum: number): Schema<number | undefined> {
  return createNumberField(
    number().integer().min(minimum).max(maximum).required(),
    createMessage('imageTools.errors.range', { minimum, maximum }),
  );
}

/** Limits a length to the pixels of the image that follow the sibling field `originKey`. */
function createLengthField(originKey: 'x' | 'y', imageLengthPx: number): Schema<number | undefined> {
  return mixed<number>().when(originKey, ([origin]) =>
    createWholeNumberField(1, origin >= 0 && origin < imageLengthPx ? imageLengthPx - origin : imageLengthPx),
  );
}

export function createCropFormSchema({ widthPx, heightPx }: ImageSize): Schema<Partial<CropBox>> {
  return object({
    x: createWholeNumberField(0, widthPx - 1),
    y: createWholeNumberField(0, heightPx - 1),
    width: createLengthField('x', widthPx),
    height: createLengthField('y', heightPx),
  });
}
