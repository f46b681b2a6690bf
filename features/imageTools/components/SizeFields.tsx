import type { ReactNode } from 'react';
import { Notice } from '@/components/Notice';
import type { Form } from '@/hooks/useForm';
import { useTranslation } from '@/hooks/useTranslation';
import { NumberField, NumberFieldRow } from './NumberField';

interface FieldGroupProps<Key extends string> {
  values: Record<Key, string>;
  errors: Form<unknown, unknown>['errors'];
  onChange(changes: Partial<Record<Key, string>>): void;
}

export function DimensionFields({
  values,
  errors,
  onChange,
}: FieldGroupProps<'widthPx' | 'heightPx'>): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <NumberFieldRow>
        {(['widthPx', 'heightPx'] as const).map((key) => (
          <NumberField
            key={key}
            label={t(key === 'widthPx' ? 'imageTools.width' : 'imageTools.height')}
            unit="px"
            placeholder={t('imageTools.automatic')}
            value={values[key]}
            error={errors[key]}
            onChangeText={(text) => onChange({ [key]: text })}
          />
        ))}
      </NumberFieldRow>
      {errors.dimensions && <Notice tone="danger" message={errors.dimensions} />}
    </>
  );
}

export function SizeLimitFields({
  values,
  errors,
  onChange,
}: FieldGroupProps<'minSizeKb' | 'maxSizeKb'>): ReactNode {
  const { t } = useTranslation();
  return (
    <NumberFieldRow>
      <NumberField
        label={t('imageTools.minimumSize')}
        unit="KB"
        placeholder={t('imageTools.noLimit')}
        value={values.minSizeKb}
        error={errors.minSizeKb}
        onChangeText={(minSizeKb) => onChange({ minSizeKb })}
      />
      <NumberField
        label={t('imageTools.maximumSize')}
        unit="KB"
        value={values.maxSizeKb}
        error={errors.maxSizeKb}
        onChangeText={(maxSizeKb) => onChange({ maxSizeKb })}
      />
    </NumberFieldRow>
  );
}
