import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import { OptionCard } from '@/components/OptionCard';
import { Sheet } from '@/components/Sheet';
import { palette, spacing } from '@/constants/theme';
import type { Block } from '@/features/planner/block';
import { describeTimeRange, getBlockTitle } from '@/features/planner/blockText';
import { useTranslation } from '@/hooks/useTranslation';

interface BlockChooserProps {
  blocks: readonly Block[];
  /** Undefined for a session without a block. */
  selectedBlock: Block | undefined;
  onSelect(block: Block | undefined): void;
}

export function BlockChooser({ blocks, selectedBlock, onSelect }: BlockChooserProps): ReactNode {
  const translation = useTranslation();
  const { t } = translation;
  const [isOpen, setIsOpen] = useState(false);

  const getRowProps = (
    block: Block | undefined,
  ): { title: string; subtitle: string; leading: ReactNode } => ({
    title: block ? getBlockTitle(block, t) : t('focus.noBlock'),
    subtitle: block ? describeTimeRange(block, translation) : t('focus.noBlockHint'),
    leading: <IconSquare icon={block?.icon ?? 'timer-outline'} accent={block?.color ?? palette.slate} />,
  });

  return (
    <Card style={styles.card}>
      <ListRow
        {...getRowProps(selectedBlock)}
        {...(blocks.length > 0 && {
          trailing: <Icon name="unfold-more-horizontal" color="textSecondary" />,
          onPress: () => setIsOpen(true),
        })}
      />
      {isOpen && (
        <Sheet title={t('focus.chooseBlock')} onClose={() => setIsOpen(false)}>
          {[undefined, ...blocks].map((block) => (
            <OptionCard
              key={block?.id ?? 'none'}
              {...getRowProps(block)}
              isSelected={block?.id === selectedBlock?.id}
              onPress={() => {
                setIsOpen(false);
                onSelect(block);
              }}
            />
          ))}
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
});
