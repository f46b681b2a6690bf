import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';

export function RoutinesScreen(): ReactNode {
  return <Screen title="Routines">{null}</Screen>;
}
