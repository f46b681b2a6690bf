import type { InputFile } from '@/features/tools/inputs/InputFile';
import { createMessage, type Message } from '@/locales/translate';
import type { Requirement } from './checklist';

/** Returns why `inputs` cannot become the required document, if that is known before converting them. */
export function findSourceProblem({ format }: Requirement, inputs: InputFile[]): Message | undefined {
  // A document that lacks a page would look complete, so an unreadable file is never skipped.
  if (inputs.some(({ failure }) => failure)) return createMessage('applications.failures.unusableFile');
  const pageCount = inputs[0]?.pageCount ?? 1;
  return format !== 'pdf' && pageCount > 1
    ? createMessage('applications.failures.multiplePages', { pageCount })
    : undefined;
}
