import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';

export function DigestScreen(): ReactNode {
  return <Screen title="Digest">{null}</Screen>;
}
