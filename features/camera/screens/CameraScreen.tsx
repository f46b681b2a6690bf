import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';

export function CameraScreen(): ReactNode {
  return <Screen title="Camera">{null}</Screen>;
}
