import { useImperativeHandle } from 'react';
import type { Schema } from 'yup';
import { useForm, type Form } from '@/hooks/useForm';
import type { OptionsFormProps } from './OptionsForm';

/** Form state whose validated values are the options that Run receives. */
export function useOptionsForm<Values extends object, Options extends object>(
  ref: OptionsFormProps['ref'],
  schema: Schema<Options>,
  initialValues: Values,
): Form<Values, Options> {
  const form = useForm(schema, initialValues);
  useImperativeHandle(ref, () => ({ getOptions: form.validate }));
  return form;
}
