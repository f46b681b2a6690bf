import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';

export function JournalScreen(): ReactNode {
  return <Screen title="Journal">{null}</Screen>;
}
