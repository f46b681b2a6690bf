import type { ReactNode } from 'react';
import { PromptDialog } from '@/components/PromptDialog';
import { useTranslation } from '@/hooks/useTranslation';
import { parseNumber } from '@/utils/parseNumber';

interface PageNumberDialogProps {
  title: string;
  submitLabel: string;
  pageCount: number;
  onSubmit(pageNumber: number): void;
  /** Called before `onSubmit` too. */
  onClose(): void;
}

export function PageNumberDialog({
  pageCount,
  onSubmit,
  onClose,
  ...props
}: PageNumberDialogProps): ReactNode {
  const { t } = useTranslation();

  function submitText(text: string): string | void {
    const pageNumber = parseNumber(text) ?? 0;
    const isInRange = Number.isInteger(pageNumber) && pageNumber >= 1 && pageNumber <= pageCount;
    if (!isInRange) return t('viewer.pageNumber.outOfRange', { pageCount });
    onClose();
    onSubmit(pageNumber);
  }

  return (
    <PromptDialog
      {...props}
      label={t('viewer.pageNumber.label')}
      inputProps={{ keyboardType: 'number-pad', placeholder: `1 – ${pageCount}` }}
      onSubmit={submitText}
      onClose={onClose}
    />
  );
}
