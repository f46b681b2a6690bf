import type { ReactNode } from 'react';
import { Notice } from '@/components/Notice';
import { useTranslation } from '@/hooks/useTranslation';
import type { InputFile } from '../inputs/InputFile';

/** Warns that the digital signatures of `inputs`, if any, will not be valid in the output. */
export function SignatureNotice({ inputs }: { inputs: InputFile[] }): ReactNode {
  const { t } = useTranslation();
  const signedNames = inputs.filter((input) => input.isSigned).map((input) => input.name);
  if (signedNames.length === 0) return null;
  const message = t('tools.inputs.signed', { names: signedNames.join(', ') });
  return <Notice tone="warning" icon="signature-freehand" message={message} />;
}
