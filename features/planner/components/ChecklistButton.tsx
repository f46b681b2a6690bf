import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTranslation } from '@/hooks/useTranslation';
import type { Block } from '../block';
import { getBlockTitle } from '../blockText';
import { BlockPill } from './BlockPill';
import { BlockSummary } from './BlockSummary';

/** Shows a checklist's progress, and opens a sheet in which its items are checked. */
export function ChecklistButton({ block }: { block: Block }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const progress = t('planner.block.itemProgress', {
    checkedCount: block.items.filter((item) => item.checked).length,
    itemCount: block.items.length,
  });

  function openScreen(name: 'BlockEditor' | 'Focus'): void {
    setIsOpen(false);
    navigation.navigate(name, { date: block.date, blockId: block.id });
  }

  return (
    <>
      <BlockPill
        icon="format-list-checks"
        text={progress}
        label={t('planner.block.checklistOf', { title: getBlockTitle(block, t), progress })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet onClose={() => setIsOpen(false)}>
          <BlockSummary block={block} />
          <Row gap="sm">
            <Button variant="secondary" label={t('common.edit')} onPress={() => openScreen('BlockEditor')} />
            <Button
              icon="timer-outline"
              label={t('planner.block.startFocus')}
              onPress={() => openScreen('Focus')}
              style={styles.focus}
            />
          </Row>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  focus: { flex: 1 },
});
