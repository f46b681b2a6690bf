import { useEffect, useImperativeHandle, useState, type ReactNode } from 'react';
import { Card } from '@/components/Card';
import { SkeletonRows } from '@/components/SkeletonRows';
import { TextField } from '@/components/TextField';
import { useUnsavedChangesGuard } from '@/components/useUnsavedChangesGuard';
import { useServices } from '@/hooks/useRuntime';
import { useTranslation } from '@/hooks/useTranslation';
import type { ProcessingServices } from '@/services/interfaces/ProcessingServices';
import { metadataSchema, type MetadataOptions } from '@/services/tools/optionSchemas';
import type { OptionsFormProps } from './OptionsForm';
import { readInitialOptions } from './readInitialOptions';
import type { InputFile } from '../inputs/InputFile';

const FIELD_NAMES = ['title', 'author', 'subject', 'keywords'] as const;

/** Unreadable metadata gives no values, and a field without a value keeps the file's own. */
async function loadMetadata(services: ProcessingServices, input: InputFile): Promise<MetadataOptions> {
  const { readPdfMetadata } = await import('@/services/pdf/metadata/readPdfMetadata');
  return readPdfMetadata(services, input).catch(() => ({}));
}

export function MetadataForm({ inputs: [input], initialOptions, ref }: OptionsFormProps): ReactNode {
  const services = useServices();
  const [metadata, setMetadata] = useState<MetadataOptions>();
  useEffect(() => {
    void loadMetadata(services, input).then(setMetadata);
  }, [input, services]);

  if (!metadata) return <SkeletonRows rowCount={2} />;
  return (
    <MetadataFields
      ref={ref}
      initialValues={{ ...metadata, ...readInitialOptions(metadataSchema, initialOptions) }}
    />
  );
}

interface MetadataFieldsProps extends Pick<OptionsFormProps, 'ref'> {
  initialValues: MetadataOptions;
}

function MetadataFields({ initialValues, ref }: MetadataFieldsProps): ReactNode {
  const { t } = useTranslation();
  const [values, setValues] = useState(initialValues);
  const [savedValues, setSavedValues] = useState(initialValues);
  const { discardDialog } = useUnsavedChangesGuard(
    FIELD_NAMES.some((name) => values[name] !== savedValues[name]),
  );

  useImperativeHandle(ref, () => ({
    getOptions() {
      // From here on the job's record holds the values, even if it fails.
      setSavedValues(values);
      return values;
    },
  }));

  return (
    <Card>
      {FIELD_NAMES.map((name) => (
        <TextField
          key={name}
          label={t(`tools.metadata.${name}`)}
          hint={name === 'keywords' ? t('tools.metadata.keywordsHint') : undefined}
          value={values[name] ?? ''}
          onChangeText={(text) => setValues({ ...values, [name]: text })}
        />
      ))}
      {discardDialog}
    </Card>
  );
}
