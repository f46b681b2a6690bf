import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';

export function TaskEditorScreen(): ReactNode {
  return <Screen title="TaskEditor">{null}</Screen>;
}
