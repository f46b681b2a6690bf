import type { ReactNode } from 'react';
import { Field } from '@/components/Field';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useTranslation } from '@/hooks/useTranslation';
import type { ImageFormat } from '@/services/interfaces/ImageCodec';
import { IMAGE_FORMATS } from '@/services/tools/optionSchemas';

const CHOICES = IMAGE_FORMATS.map((value) => ({ value, label: value.toUpperCase() }));

interface ImageFormatFieldProps {
  value: ImageFormat | undefined;
  hint?: string;
  onChange(value: ImageFormat): void;
}

export function ImageFormatField({ value, hint, onChange }: ImageFormatFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Field label={t('tools.convert.format')} hint={hint}>
      <SegmentedControl choices={CHOICES} value={value} onChange={onChange} />
    </Field>
  );
}
