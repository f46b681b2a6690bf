import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';

export function RequirementEditorScreen(): ReactNode {
  return <Screen title="RequirementEditor">{null}</Screen>;
}
