import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Divider } from '@/components/RowGroup';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/theme';
import { useFeatureStore } from '@/hooks/useRuntime';
import { useTranslation } from '@/hooks/useTranslation';
import { playSuccessHaptic } from '@/utils/playSuccessHaptic';
import type { Block, ChecklistItem } from '../block';
import { canBeDone } from '../blockRules';
import { describeTimeRange, getBlockTitle, getItemText } from '../blockText';
import { createPlannerStore } from '../plannerStore';

/** A block's title and time, above its checklist. */
export function BlockSummary({ block }: { block: Block }): ReactNode {
  const translation = useTranslation();
  const { t } = translation;
  const { setItemChecked } = useFeatureStore(createPlannerStore);

  function toggleItem({ id, checked }: ChecklistItem): void {
    if (!checked) playSuccessHaptic();
    void setItemChecked(block, id, !checked);
  }

  return (
    <View style={styles.summary}>
      <ListRow
        title={getBlockTitle(block, t)}
        subtitle={describeTimeRange(block, translation)}
        leading={<IconSquare icon={block.icon} accent={block.color} />}
        trailing={block.done && <Badge tone="success" label={t('common.done')} />}
      />
      {!canBeDone(block) && <Notice message={t('planner.block.noItems')} />}
      {block.items.length > 0 && <Divider />}
      <View>
        {block.items.map((item) => (
          <Touchable
            key={item.id}
            role="checkbox"
            label={getItemText(item, t)}
            aria-checked={item.checked}
            onPress={() => toggleItem(item)}
            style={styles.item}
          >
            <Icon
              name={item.checked ? 'check-circle' : 'circle-outline'}
              size={26}
              color={item.checked ? 'primary' : 'outline'}
            />
            <Text
              color={item.checked ? 'textSecondary' : 'text'}
              style={[styles.text, item.checked && styles.checkedText]}
            >
              {getItemText(item, t)}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
  checkedText: { textDecorationLine: 'line-through' },
});
