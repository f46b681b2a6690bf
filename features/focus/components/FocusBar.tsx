import type { ReactNode } from 'react';

export function FocusBar(): ReactNode {
  return null;
}
