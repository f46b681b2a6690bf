import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Field } from '@/components/Field';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { useFieldFrameStyle } from '@/components/TextField';
import { TextInput, type TextInputProps } from '@/components/TextInput';
import { spacing } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';
import { COMPLETION_MODES, MAX_ITEMS_PER_BLOCK } from '../block';
import type { BlockFieldsProps } from '../blockForm';
import { createItemDraft, type ItemDraft } from '../blockRules';
import { getItemText } from '../blockText';

export function ChecklistFields({ values: { mode, items }, errors, onChange }: BlockFieldsProps): ReactNode {
  const { t } = useTranslation();
  const [addedItemId, setAddedItemId] = useState<string>();
  const [isReordering, setIsReordering] = useState(false);
  const isFull = items.length >= MAX_ITEMS_PER_BLOCK;
  const isChecklist = mode === 'checklist';

  function insertItem(index: number): void {
    if (isFull) return;
    const item = createItemDraft('');
    setAddedItemId(item.id);
    onChange({ items: [...items.slice(0, index), item, ...items.slice(index)] });
  }

  function moveItem(item: ItemDraft, index: number): void {
    const otherItems = items.filter((other) => other !== item);
    onChange({ items: [...otherItems.slice(0, index), item, ...otherItems.slice(index)] });
  }

  const renderControls = (item: ItemDraft, index: number): ReactNode =>
    isReordering ? (
      <>
        <IconButton
          icon="arrow-up"
          label={t('planner.editor.moveItemUp', { number: index + 1 })}
          isDisabled={index === 0}
          onPress={() => moveItem(item, index - 1)}
        />
        <IconButton
          icon="arrow-down"
          label={t('planner.editor.moveItemDown', { number: index + 1 })}
          isDisabled={index === items.length - 1}
          onPress={() => moveItem(item, index + 1)}
        />
      </>
    ) : (
      <IconButton
        icon="close"
        label={t('planner.editor.removeItem', { number: index + 1 })}
        onPress={() => onChange({ items: items.filter((other) => other !== item) })}
      />
    );

  const renderItem = (item: ItemDraft, index: number): ReactNode => (
    <ItemInput
      key={item.id}
      label={t('planner.editor.item', { number: index + 1 })}
      value={getItemText(item, t)}
      error={errors[`items[${index}].text`]}
      autoFocus={item.id === addedItemId}
      onChangeText={(text) =>
        onChange({ items: items.map((other) => (other === item ? { ...item, text, textKey: null } : other)) })
      }
      onSubmitEditing={() => item.text.trim() !== '' && insertItem(index + 1)}
      controls={renderControls(item, index)}
    />
  );

  return (
    <Card>
      <Field
        label={t('planner.editor.mode')}
        hint={
          isChecklist
            ? t(isFull ? 'planner.editor.itemLimit' : 'planner.editor.checklistHint', {
                count: MAX_ITEMS_PER_BLOCK,
              })
            : undefined
        }
      >
        <SegmentedControl
          choices={COMPLETION_MODES.map((value) => ({ value, label: t(`planner.editor.modes.${value}`) }))}
          value={mode}
          onChange={(nextMode) => {
            onChange({ mode: nextMode });
            if (nextMode === 'checklist' && items.length === 0) insertItem(0);
          }}
        />
      </Field>
      {isChecklist && (
        <View style={styles.items}>
          {items.map(renderItem)}
          <Row style={styles.actions}>
            <Button
              variant="link"
              icon="plus"
              label={t('planner.editor.addItem')}
              isDisabled={isFull}
              onPress={() => insertItem(items.length)}
            />
            {items.length > 1 && (
              <Button
                variant="link"
                label={t(isReordering ? 'common.done' : 'planner.editor.reorder')}
                onPress={() => setIsReordering(!isReordering)}
              />
            )}
          </Row>
        </View>
      )}
    </Card>
  );
}

function ItemInput({
  error,
  controls,
  ...inputProps
}: TextInputProps & { error?: string; controls: ReactNode }): ReactNode {
  return (
    <View>
      <View style={[useFieldFrameStyle(error), styles.frame]}>
        <TextInput
          {...inputProps}
          placeholder={inputProps.label}
          returnKeyType="next"
          submitBehavior="submit"
          style={styles.input}
        />
        {controls}
      </View>
      {error ? (
        <Text role="alert" size="caption" color="danger">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  items: { gap: spacing.sm },
  actions: { justifyContent: 'space-between', flexWrap: 'wrap' },
  frame: { flexDirection: 'row', alignItems: 'center', paddingRight: 0 },
  input: { flex: 1, minHeight: 45, padding: 0 },
});
