import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';

export function OrganizerScreen(): ReactNode {
  return <Screen title="Organizer">{null}</Screen>;
}
