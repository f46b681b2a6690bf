import { useState } from 'react';
import { ValidationError, type Schema } from 'yup';
import type { Message } from '@/locales/translate';
import { useTranslation } from './useTranslation';

export interface Form<Values, Result> {
  values: Values;
  /** Translated messages by field path. Empty until the first `validate`, then live. */
  errors: Partial<Record<string, string>>;
  isDirty: boolean;
  setValues(changes: Partial<Values>): void;
  /** Returns the values as cast by the schema, or undefined after revealing the errors. */
  validate(): Result | undefined;
}

function isMessage(value: unknown): value is Message {
  return typeof value === 'object' && value !== null && 'key' in value;
}

function validateValues<Result>(
  schema: Schema<Result>,
  values: unknown,
): { result?: Result; messages: [string, Message][] } {
  try {
    return { result: schema.validateSync(values, { abortEarly: false }), messages: [] };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const messages = error.inner.map(({ path = '', errors: [message] }): [string, Message] => [
      path,
      isMessage(message) ? message : { key: 'common.invalidValue' },
    ]);
    return { messages };
  }
}

/** Form state over a yup schema whose messages come from `createMessage`. */
export function useForm<Values extends object, Result>(
  schema: Schema<Result>,
  initialValues: Values,
): Form<Values, Result> {
  const { t } = useTranslation();
  const [initialJson] = useState(JSON.stringify(initialValues));
  const [values, setValues] = useState(initialValues);
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);
  const messages = areErrorsVisible ? validateValues(schema, values).messages : [];
  return {
    values,
    // Reversed, so that a field's first message is the one that remains.
    errors: Object.fromEntries(
      messages.map(([path, message]) => [path, t(message.key, message.values)]).reverse(),
    ),
    isDirty: JSON.stringify(values) !== initialJson,
    setValues: (changes) => setValues((currentValues) => ({ ...currentValues, ...changes })),
    validate() {
      setAreErrorsVisible(true);
      return validateValues(schema, values).result;
    },
  };
}
