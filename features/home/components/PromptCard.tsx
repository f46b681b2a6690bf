import type { ReactNode } from 'react';
import { Icon } from '@/components/Icon';
import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import type { IconName } from '@/constants/icons';

interface PromptCardProps {
  icon: IconName;
  accent: string;
  title: string;
  subtitle: string;
  onPress(): void;
}

/** Fills an empty section of Home with the action that would fill it. */
export function PromptCard({ icon, accent, ...rowProps }: PromptCardProps): ReactNode {
  return (
    <RowGroup>
      <ListRow
        {...rowProps}
        leading={<IconSquare icon={icon} accent={accent} variant="tinted" />}
        trailing={<Icon name="chevron-right" color="textSecondary" />}
      />
    </RowGroup>
  );
}
