import type { ReactNode } from 'react';
import { FileSourceSheet } from './FileSourceSheet';
import { PasswordPrompt } from './PasswordPrompt';
import type { InputFiles } from '../inputs/useInputFiles';

/** The overlays that `useInputFiles` drives. */
export function InputSheets({ files }: { files: InputFiles }): ReactNode {
  const { promptedInput } = files;
  if (files.isSourceSheetOpen) {
    return (
      <FileSourceSheet
        kind={files.kind}
        maxFileCount={files.getRemainingCount()}
        existingFileCount={files.inputs.length}
        onPick={files.addFiles}
        onCapture={files.addCapturedFiles}
        onClose={files.closeSourceSheet}
      />
    );
  }
  return (
    promptedInput && (
      <PasswordPrompt
        key={promptedInput.id}
        file={promptedInput}
        onUnlock={files.unlockInputs}
        onClose={() => files.skipPassword(promptedInput.id)}
      />
    )
  );
}
