import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';

export function DocumentPreparationScreen(): ReactNode {
  return <Screen title="DocumentPreparation">{null}</Screen>;
}
