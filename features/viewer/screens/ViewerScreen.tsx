import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';

export function ViewerScreen(): ReactNode {
  return <Screen title="Viewer">{null}</Screen>;
}
