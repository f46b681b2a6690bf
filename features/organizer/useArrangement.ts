import { useState } from 'react';
import { createArrangement, isSameArrangement, type Arrangement } from './arrangement';

const MAX_UNDO_STEP_COUNT = 100;

export interface ArrangementHistory {
  pages: Arrangement;
  /** True when `pages` differs from the input file. */
  isChanged: boolean;
  canUndo: boolean;
  changePages(pages: Arrangement): void;
  undoChange(): void;
}

export function useArrangement(pageCount: number): ArrangementHistory {
  const [initialPages] = useState(() => createArrangement(pageCount));
  const [{ pages, previousSteps }, setHistory] = useState<{
    pages: Arrangement;
    previousSteps: Arrangement[];
  }>({
    pages: initialPages,
    previousSteps: [],
  });
  return {
    pages,
    isChanged: !isSameArrangement(pages, initialPages),
    canUndo: previousSteps.length > 0,
    changePages(nextPages) {
      if (isSameArrangement(pages, nextPages)) return;
      setHistory({ pages: nextPages, previousSteps: [...previousSteps, pages].slice(-MAX_UNDO_STEP_COUNT) });
    },
    undoChange: () =>
      setHistory({ pages: previousSteps.at(-1) ?? pages, previousSteps: previousSteps.slice(0, -1) }),
  };
}
