import { useRef, useState, type ReactNode } from 'react';
import { useRuntime } from '@/hooks/useRuntime';
import { FileUsesDialog } from './components/FileUsesDialog';
import { findFileUses, type FileUses } from './findFileUses';

interface Question {
  fileCount: number;
  uses: FileUses;
  resolveAnswer(isConfirmed: boolean): void;
}

interface DeletionGuard {
  /** Resolves to true when no file is attached anywhere, or when the user confirms. */
  confirmDeletion(fileIds: string[]): Promise<boolean>;
  deletionDialog: ReactNode;
}

export function useDeletionGuard(): DeletionGuard {
  const runtime = useRuntime();
  const [question, setQuestion] = useState<Question>();
  // A second tap during the search would delete nothing, and its toast would replace the one that can undo.
  const isSearchingRef = useRef(false);

  async function confirmDeletion(fileIds: string[]): Promise<boolean> {
    if (isSearchingRef.current) return false;
    isSearchingRef.current = true;
    const uses = await findFileUses(runtime, fileIds);
    isSearchingRef.current = false;
    if (uses.tasks.length + uses.blocks.length === 0) return true;
    return new Promise((resolveAnswer) => setQuestion({ fileCount: fileIds.length, uses, resolveAnswer }));
  }

  function answerQuestion(isConfirmed: boolean): void {
    setQuestion(undefined);
    question?.resolveAnswer(isConfirmed);
  }

  return {
    confirmDeletion,
    deletionDialog: question && (
      <FileUsesDialog
        fileCount={question.fileCount}
        uses={question.uses}
        onDelete={() => answerQuestion(true)}
        onClose={() => answerQuestion(false)}
      />
    ),
  };
}
