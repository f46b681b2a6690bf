import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';

export function FocusScreen(): ReactNode {
  return <Screen title="Focus">{null}</Screen>;
}
