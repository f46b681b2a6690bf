import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import type { Block } from '../block';
import { getBlockTitle } from '../blockText';
import { BlockSummary } from './BlockSummary';

/** Shows a checklist's progress, and opens a sheet in which its items are checked. */
export function ChecklistButton({ block }: { block: Block }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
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
      <Touchable
        label={t('planner.block.checklistOf', { title: getBlockTitle(block, t), progress })}
        onPress={() => setIsOpen(true)}
        style={styles.target}
      >
        <Row gap="xs" style={[styles.pill, { backgroundColor: colors.card }]}>
          <Icon name="format-list-checks" size={14} color="textSecondary" />
          <Text size="micro" weight="semibold" maxFontSizeMultiplier={1.3}>
            {progress}
          </Text>
          <Icon name="chevron-down" size={14} color="textSecondary" />
        </Row>
      </Touchable>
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
  target: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: { borderRadius: radius.full, paddingLeft: spacing.sm, paddingRight: spacing.xs, minHeight: 22 },
  focus: { flex: 1 },
});
