import { object, string } from 'yup';
import { dimensionField, formatFieldNumber, sizeLimitFields } from '@/features/imageTools/formSchemas';
import { createMessage } from '@/locales/translate';
import {
  DOCUMENT_FORMATS,
  MAX_DOCUMENT_NAME_LENGTH,
  type DocumentDraft,
  type DocumentFormat,
} from './checklist';

export interface RequirementFormValues {
  name: string;
  format: DocumentFormat;
  widthPx: string;
  heightPx: string;
  minSizeKb: string;
  maxSizeKb: string;
}

export const requirementFormSchema = object({
  name: string()
    .trim()
    .required(createMessage('applications.editor.nameMissing'))
    .max(
      MAX_DOCUMENT_NAME_LENGTH,
      createMessage('applications.editor.nameTooLong', { count: MAX_DOCUMENT_NAME_LENGTH }),
    ),
  format: string().oneOf(DOCUMENT_FORMATS).required(),
  widthPx: dimensionField,
  heightPx: dimensionField,
  ...sizeLimitFields,
  // The pixel fields are hidden for a PDF, and keep their text in case the format is changed back.
}).transform((values: RequirementFormValues) =>
  values.format === 'pdf' ? { ...values, widthPx: '', heightPx: '' } : values,
);

export function getFormValues(document: DocumentDraft | undefined): RequirementFormValues {
  const requirement = document?.requirement;
  return {
    name: document?.name ?? '',
    format: requirement?.format ?? 'pdf',
    widthPx: formatFieldNumber(requirement?.widthPx),
    heightPx: formatFieldNumber(requirement?.heightPx),
    minSizeKb: formatFieldNumber(requirement?.minSizeKb),
    maxSizeKb: formatFieldNumber(requirement?.maxSizeKb),
  };
}
