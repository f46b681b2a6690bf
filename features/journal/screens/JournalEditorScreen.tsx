import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';

export function JournalEditorScreen(): ReactNode {
  return <Screen title="JournalEditor">{null}</Screen>;
}
