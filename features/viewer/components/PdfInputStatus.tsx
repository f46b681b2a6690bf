import type { ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { ScrollContent } from '@/components/ScrollContent';
import { SkeletonRows } from '@/components/SkeletonRows';
import type { IconName } from '@/constants/icons';
import { isInputLocked } from '@/features/tools/inputs/InputFile';
import type { InputFiles } from '@/features/tools/inputs/useInputFiles';
import { translateJobFailure } from '@/features/tools/translateJobFailure';
import { useTranslation } from '@/hooks/useTranslation';
import { LockedFile } from './LockedFile';

interface PdfInputStatusProps {
  files: InputFiles;
  /** The icon and the texts are for the state without a file. */
  icon: IconName;
  title: string;
  message: string;
  actionLabel: string;
}

/** Fills a screen until it has a PDF that it can read, and offers the next step. */
export function PdfInputStatus({ files, actionLabel, ...emptyProps }: PdfInputStatusProps): ReactNode {
  const translation = useTranslation();
  const { t } = translation;
  const [input] = files.inputs;

  function renderStatus(): ReactNode {
    if (files.isLoading) return <SkeletonRows />;
    if (input?.failure) {
      return (
        <EmptyState
          icon="alert"
          title={t('viewer.unreadable.title')}
          message={translateJobFailure(translation, input.failure)}
          action={{ label: t('viewer.chooseAnother'), onPress: files.openSourceSheet }}
        />
      );
    }
    if (input && isInputLocked(input))
      return <LockedFile onEnterPassword={() => files.requestPassword(input.id)} />;
    return <EmptyState {...emptyProps} action={{ label: actionLabel, onPress: files.openSourceSheet }} />;
  }

  return <ScrollContent>{renderStatus()}</ScrollContent>;
}
