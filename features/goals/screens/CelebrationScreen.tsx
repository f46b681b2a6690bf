import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';

export function CelebrationScreen(): ReactNode {
  return <Screen title="Celebration">{null}</Screen>;
}
