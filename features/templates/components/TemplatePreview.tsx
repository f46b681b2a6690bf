import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { describeTimeRange, getBlockTitle, getItemText } from '@/features/planner/blockText';
import { useTranslation } from '@/hooks/useTranslation';
import type { TemplateBlock } from '../template';
import type { ApplyMode } from '../templateStore';
import { TemplateSummary, type ListedTemplate } from './TemplateCard';

interface TemplatePreviewProps {
  template: ListedTemplate;
  /** The number of blocks that the day already has. */
  dayBlockCount: number;
  onApply(mode: ApplyMode): void;
  onRepeat(): void;
  onClose(): void;
}

/** Lists a template's blocks. Apply asks whether to merge or replace when the day is not empty. */
export function TemplatePreview({
  template,
  dayBlockCount,
  onApply,
  onRepeat,
  onClose,
}: TemplatePreviewProps): ReactNode {
  const translation = useTranslation();
  const { t } = translation;
  const [isChoosingMode, setIsChoosingMode] = useState(false);

  function describeBlock(block: TemplateBlock): string {
    const itemTexts = block.items.map((text, index) =>
      getItemText({ text, textKey: block.itemKeys[index] ?? null }, t),
    );
    return [describeTimeRange(block, translation), itemTexts.join(' · ')].filter(Boolean).join('\n');
  }

  if (isChoosingMode) {
    return (
      <Dialog
        title={t('planner.templates.conflictTitle', { count: dayBlockCount })}
        message={t('planner.templates.conflictMessage')}
        onClose={onClose}
        actions={[
          { label: t('planner.templates.merge'), onPress: () => onApply('merge') },
          { label: t('planner.templates.replace'), variant: 'danger', onPress: () => onApply('replace') },
        ]}
      />
    );
  }
  return (
    <Sheet onClose={onClose}>
      <TemplateSummary template={template} />
      <Button
        label={t('planner.templates.apply')}
        onPress={() => (dayBlockCount > 0 ? setIsChoosingMode(true) : onApply('merge'))}
      />
      <Button
        variant="secondary"
        icon="calendar-sync-outline"
        label={t('planner.routines.repeatWeekly')}
        onPress={onRepeat}
      />
      <View>
        {template.blocks.map((block, index) => (
          <ListRow
            key={index}
            title={getBlockTitle(block, t)}
            subtitle={describeBlock(block)}
            leading={<IconSquare icon={block.icon} accent={block.color} size={32} />}
          />
        ))}
      </View>
    </Sheet>
  );
}
