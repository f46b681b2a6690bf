import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { SkeletonRows } from '@/components/SkeletonRows';
import { MAX_BATCH_FILE_COUNT } from '@/constants/limits';
import { InputRow } from '@/features/tools/components/InputRow';
import type { InputFiles } from '@/features/tools/inputs/useInputFiles';
import { useTranslation } from '@/hooks/useTranslation';

interface DocumentSourcesProps {
  files: InputFiles;
  /** True when the files become one PDF, so that more can be added. */
  isCombined: boolean;
}

/** The files from which a document is made, and what the conversion does to a protected or signed one. */
export function DocumentSources({ files, isCombined }: DocumentSourcesProps): ReactNode {
  const { t } = useTranslation();
  const { inputs } = files;
  return (
    <>
      {inputs.map((input, index) => (
        <InputRow
          key={input.id}
          input={input}
          index={index}
          isLast={index === inputs.length - 1}
          isEditable
          onMove={inputs.length > 1 ? files.moveInput : undefined}
          onRequestPassword={files.requestPassword}
          onRemove={files.removeInput}
        />
      ))}
      {files.isLoading && <SkeletonRows rowCount={1} />}
      {isCombined && inputs.length + files.pendingCount < MAX_BATCH_FILE_COUNT && (
        <Button
          variant="secondary"
          icon="plus"
          label={t('tools.inputs.add')}
          onPress={files.openSourceSheet}
        />
      )}
      {isCombined && inputs.some((input) => input.requiresPassword) && (
        <Notice icon="lock-open-variant-outline" message={t('applications.prepare.passwordNotice')} />
      )}
      {isCombined && inputs.some((input) => input.isSigned) && (
        <Notice
          tone="warning"
          icon="signature-freehand"
          message={t('applications.prepare.signatureNotice')}
        />
      )}
    </>
  );
}
