import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';

export function BlockEditorScreen(): ReactNode {
  return <Screen title="BlockEditor">{null}</Screen>;
}
