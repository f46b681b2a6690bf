import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';

export function ToolsHubScreen(): ReactNode {
  return <Screen title="ToolsHub">{null}</Screen>;
}
