import { useState, type ReactNode } from 'react';
import { mixed, object, type Schema } from 'yup';
import { Card } from '@/components/Card';
import { ChoiceChips } from '@/components/Chip';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { useTranslation } from '@/hooks/useTranslation';
import { compressPdfSchema, SIZE_LIMIT_MESSAGE, sizeKb } from '@/services/tools/optionSchemas';
import { CompressionLevelCards } from './CompressionLevelCards';
import type { OptionsFormProps } from './OptionsForm';
import { readInitialOptions } from './readInitialOptions';
import { useOptionsForm } from './useOptionsForm';

const SIZE_LIMITS_KB = [100, 200, 500, 1000, 2000];

const levelSchema = compressPdfSchema.shape({ maxSizeKb: mixed().strip() });
const sizeLimitSchema = object({ maxSizeKb: sizeKb.required(SIZE_LIMIT_MESSAGE) });

export function CompressPdfForm({ initialOptions, ref }: OptionsFormProps): ReactNode {
  const { t, formatFileSize } = useTranslation();
  const { compressionLevel, maxSizeKb } = readInitialOptions(compressPdfSchema, initialOptions);
  const [hasSizeLimit, setHasSizeLimit] = useState(maxSizeKb !== undefined);
  const schema: Schema<object> = hasSizeLimit ? sizeLimitSchema : levelSchema;
  const { values, errors, setValues } = useOptionsForm(ref, schema, {
    compressionLevel,
    maxSizeKb: String(maxSizeKb ?? ''),
  });
  const modeChoices = [
    { value: false, label: t('tools.compress.byLevel') },
    { value: true, label: t('tools.compress.bySize') },
  ];

  return (
    <>
      <SegmentedControl choices={modeChoices} value={hasSizeLimit} onChange={setHasSizeLimit} />
      {hasSizeLimit ? (
        <Card>
          <TextField
            label={t('tools.compress.maxSize')}
            hint={t('tools.compress.maxSizeHint')}
            keyboardType="decimal-pad"
            value={values.maxSizeKb}
            error={errors.maxSizeKb}
            trailing={<Text color="textSecondary">KB</Text>}
            onChangeText={(text) => setValues({ maxSizeKb: text })}
          />
          <ChoiceChips
            choices={SIZE_LIMITS_KB.map((limitKb) => ({
              value: String(limitKb),
              label: formatFileSize(limitKb * 1000),
            }))}
            value={values.maxSizeKb}
            onChange={(text) => setValues({ maxSizeKb: text })}
          />
        </Card>
      ) : (
        <CompressionLevelCards
          value={values.compressionLevel}
          onChange={(level) => setValues({ compressionLevel: level })}
        />
      )}
    </>
  );
}
