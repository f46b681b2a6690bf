import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';

export function TemplatesScreen(): ReactNode {
  return <Screen title="Templates">{null}</Screen>;
}
