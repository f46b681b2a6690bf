import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';

export function ApplicationChecklistScreen(): ReactNode {
  return <Screen title="ApplicationChecklist">{null}</Screen>;
}
