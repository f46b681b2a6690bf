import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';

export function CompareScreen(): ReactNode {
  return <Screen title="Compare">{null}</Screen>;
}
