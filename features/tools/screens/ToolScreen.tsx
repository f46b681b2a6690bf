import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';

export function ToolScreen(): ReactNode {
  return <Screen title="Tool">{null}</Screen>;
}
