import { useImperativeHandle, useState, type ReactNode } from 'react';
import { Card } from '@/components/Card';
import type { OptionsFormProps } from '@/features/tools/forms/OptionsForm';
import { useForm } from '@/hooks/useForm';
import { useTranslation } from '@/hooks/useTranslation';
import { getCenteredCropBox } from '@/services/image/imageGeometry';
import type { CropBox, ImageSize } from '@/services/interfaces/ImageCodec';
import { cropImageSchema } from '@/services/tools/optionSchemas';
import { parseNumber } from '@/utils/parseNumber';
import { CropEditor } from '../components/CropEditor';
import { NumberField, NumberFieldRow } from '../components/NumberField';
import { PresetChips } from '../components/PresetChips';
import { clampCropBox, getFullCropBox, scaleCropBox } from '../cropGeometry';
import { createCropFormSchema } from '../formSchemas';

const FIXED_RATIOS = [
  [1, 1],
  [4, 3],
  [3, 4],
  [16, 9],
  [9, 16],
] as const;
const FIELD_ROWS = [
  [
    { key: 'width', labelKey: 'imageTools.width' },
    { key: 'height', labelKey: 'imageTools.height' },
  ],
  [
    { key: 'x', labelKey: 'imageTools.crop.fromLeft' },
    { key: 'y', labelKey: 'imageTools.crop.fromTop' },
  ],
] as const;
/** The first box leaves a margin, which shows that it can be adjusted. */
const INITIAL_SCALE = 0.8;

type CropTexts = Record<keyof CropBox, string>;

function formatCropBox({ x, y, width, height }: CropBox): CropTexts {
  return { x: String(x), y: String(y), width: String(width), height: String(height) };
}

/** Returns the nearest valid box, so that the editor has one to show while a field is being typed. */
function parseCropBox(texts: CropTexts, imageSize: ImageSize): CropBox {
  const [x, y] = [parseNumber(texts.x) || 0, parseNumber(texts.y) || 0];
  const width = parseNumber(texts.width) || imageSize.widthPx - x;
  const height = parseNumber(texts.height) || imageSize.heightPx - y;
  return clampCropBox({ x, y, width, height }, imageSize);
}

function CropFields({
  inputs,
  imageSize,
  initialOptions,
  ref,
}: OptionsFormProps & { imageSize: ImageSize }): ReactNode {
  const { t } = useTranslation();
  const initialBox = cropImageSchema.isValidSync(initialOptions)
    ? clampCropBox(cropImageSchema.cast(initialOptions).cropBox, imageSize)
    : scaleCropBox(getFullCropBox(imageSize), INITIAL_SCALE, { imageSize, minSizePx: 1 });
  const form = useForm(createCropFormSchema(imageSize), formatCropBox(initialBox));
  const shapes = [
    { label: t('imageTools.crop.free'), aspectRatio: undefined },
    { label: t('imageTools.crop.original'), aspectRatio: imageSize.widthPx / imageSize.heightPx },
    ...FIXED_RATIOS.map(([width, height]) => ({ label: `${width}:${height}`, aspectRatio: width / height })),
  ];
  const [shapeIndex, setShapeIndex] = useState(0);

  useImperativeHandle(ref, () => ({
    getOptions() {
      const cropBox = form.validate();
      return cropBox && { cropBox };
    },
  }));

  function selectShape(index: number): void {
    setShapeIndex(index);
    const aspectRatio = shapes[index]?.aspectRatio;
    if (aspectRatio) form.setValues(formatCropBox(getCenteredCropBox(imageSize, aspectRatio)));
  }

  function changeField(key: keyof CropBox, text: string): void {
    if (key === 'width' || key === 'height') setShapeIndex(0);
    form.setValues({ [key]: text });
  }

  return (
    <>
      <PresetChips
        label={t('imageTools.crop.shape')}
        choices={shapes.map(({ label }, index) => ({ label, value: index }))}
        value={shapeIndex}
        onChange={selectShape}
      />
      <CropEditor
        path={inputs[0].path}
        imageSize={imageSize}
        cropBox={parseCropBox(form.values, imageSize)}
        aspectRatio={shapes[shapeIndex]?.aspectRatio}
        onChange={(cropBox) => form.setValues(formatCropBox(cropBox))}
      />
      <Card>
        {FIELD_ROWS.map((fields) => (
          <NumberFieldRow key={fields[0].key}>
            {fields.map(({ key, labelKey }) => (
              <NumberField
                key={key}
                label={t(labelKey)}
                unit="px"
                value={form.values[key]}
                error={form.errors[key]}
                onChangeText={(text) => changeField(key, text)}
              />
            ))}
          </NumberFieldRow>
        ))}
      </Card>
    </>
  );
}

export function CropImageForm(props: OptionsFormProps): ReactNode {
  const [{ imageSize }] = props.inputs;
  return imageSize && <CropFields {...props} imageSize={imageSize} />;
}
