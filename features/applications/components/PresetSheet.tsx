import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { palette } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFeatureStore } from '@/hooks/useRuntime';
import { useTranslation } from '@/hooks/useTranslation';
import { createChecklistStore } from '../checklistStore';
import { describeRequirement } from '../describeRequirement';
import { DOCUMENT_PRESETS, getFormatAccent, type DocumentPreset } from '../documentPresets';

const ICON_SIZE = 38;

/** Adds a common document to the checklist with one tap, or opens the editor for any other. */
export function PresetSheet({ taskId, onClose }: { taskId: string; onClose(): void }): ReactNode {
  const translation = useTranslation();
  const { t } = translation;
  const navigation = useAppNavigation();
  const store = useFeatureStore(createChecklistStore);

  function addPreset({ nameKey, requirement }: DocumentPreset): void {
    onClose();
    void store.addDocument(taskId, { name: t(nameKey), requirement });
  }

  function openEditor(): void {
    onClose();
    navigation.navigate('RequirementEditor', { taskId });
  }

  return (
    <Sheet title={t('applications.add')} onClose={onClose}>
      <Text size="caption" color="textSecondary">
        {t('applications.presets.hint')}
      </Text>
      <View>
        {DOCUMENT_PRESETS.map((preset) => (
          <ListRow
            key={preset.nameKey}
            title={t(preset.nameKey)}
            subtitle={describeRequirement(translation, preset.requirement)}
            leading={
              <IconSquare icon={preset.icon} accent={getFormatAccent(preset.requirement)} size={ICON_SIZE} />
            }
            trailing={<Icon name="plus" color="primary" />}
            onPress={() => addPreset(preset)}
          />
        ))}
        <ListRow
          title={t('applications.presets.other')}
          subtitle={t('applications.presets.otherHint')}
          leading={<IconSquare icon="pencil-outline" accent={palette.slate} size={ICON_SIZE} />}
          trailing={<Icon name="chevron-right" color="textSecondary" />}
          onPress={openEditor}
        />
      </View>
    </Sheet>
  );
}
