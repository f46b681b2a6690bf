import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionSheet } from '@/components/ActionSheet';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { useContentPadding } from '@/components/ScrollContent';
import { SectionTitle } from '@/components/SectionTitle';
import { SkeletonRows } from '@/components/SkeletonRows';
import { showToast } from '@/components/Toast';
import type { ScreenProps } from '@/constants/routes';
import { spacing } from '@/constants/theme';
import { useBlockActions } from '@/features/planner/useBlockActions';
import { useBlocks } from '@/features/planner/useBlocks';
import { useRecordKeys, useRecords } from '@/hooks/useRecords';
import { useFeatureStore } from '@/hooks/useRuntime';
import { useTranslation } from '@/hooks/useTranslation';
import { getBuiltInTemplates } from '../builtInTemplates';
import { TemplateCard } from '../components/TemplateCard';
import { TemplateNameDialog } from '../components/TemplateNameDialog';
import { TemplatePreview } from '../components/TemplatePreview';
import { templateCollection, type Template } from '../template';
import { createTemplateStore, type ApplyMode } from '../templateStore';

interface Prompt {
  kind: 'preview' | 'options' | 'rename' | 'saveDay';
  templateId?: string;
}

export function TemplatesScreen({ route, navigation }: ScreenProps<'Templates'>): ReactNode {
  const { date } = route.params;
  const { t, formatDate } = useTranslation();
  const store = useFeatureStore(createTemplateStore);
  const { reportResult } = useBlockActions();
  const { blocks, isLoading: isDayLoading } = useBlocks(date);
  const { records, isLoading } = useRecords(templateCollection, useRecordKeys(templateCollection));
  const [prompt, setPrompt] = useState<Prompt>();
  const ownTemplates = [...records].sort((first, second) => first.name.localeCompare(second.name));
  const templates = [...ownTemplates, ...getBuiltInTemplates(t)];
  const promptTemplate = templates.find(({ id }) => id === prompt?.templateId);
  const closePrompt = (): void => setPrompt(undefined);

  async function applyTemplate(template: Template, mode: ApplyMode): Promise<void> {
    closePrompt();
    const { result, undo } = await store.applyTemplate(template, date, mode);
    if (!reportResult(result)) return;
    navigation.goBack();
    showToast({
      tone: 'success',
      message: t('planner.templates.applied', { name: template.name }),
      action: { label: t('common.undo'), onPress: () => void undo().then(reportResult) },
    });
  }

  async function saveDay(name: string): Promise<void> {
    if (await store.saveAsTemplate(name, blocks))
      showToast({ tone: 'success', message: t('planner.templates.saved', { name }) });
  }

  function deleteTemplate(template: Template): void {
    void store.deleteTemplate(template.id);
    showToast({
      icon: 'trash-can-outline',
      message: t('planner.templates.deleted', { name: template.name }),
      action: { label: t('common.undo'), onPress: () => void store.restoreTemplate(template) },
    });
  }

  function renderPrompt(template: Template): ReactNode {
    const { id, name } = template;
    if (prompt?.kind === 'preview') {
      return (
        <TemplatePreview
          template={template}
          dayBlockCount={blocks.length}
          onApply={(mode) => void applyTemplate(template, mode)}
          onClose={closePrompt}
        />
      );
    }
    if (prompt?.kind === 'rename') {
      return (
        <TemplateNameDialog
          title={t('common.rename')}
          initialName={name}
          onSubmit={(nextName) => void store.renameTemplate(id, nextName)}
          onClose={closePrompt}
        />
      );
    }
    return (
      <ActionSheet
        title={name}
        onClose={closePrompt}
        actions={[
          {
            label: t('common.rename'),
            icon: 'pencil-outline',
            onPress: () => setPrompt({ kind: 'rename', templateId: id }),
          },
          {
            label: t('common.delete'),
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: () => deleteTemplate(template),
          },
        ]}
      />
    );
  }

  return (
    <Screen
      title={t('planner.templates.title')}
      subtitle={formatDate(date, 'long')}
      footer={
        blocks.length > 0 && (
          <Button
            variant="secondary"
            icon="bookmark-plus-outline"
            label={t('planner.templates.saveDay')}
            onPress={() => setPrompt({ kind: 'saveDay' })}
          />
        )
      }
    >
      <TemplateList templates={isLoading || isDayLoading ? [] : templates} onPrompt={setPrompt} />
      {promptTemplate && renderPrompt(promptTemplate)}
      {prompt?.kind === 'saveDay' && (
        <TemplateNameDialog
          title={t('planner.templates.saveDay')}
          onSubmit={(name) => void saveDay(name)}
          onClose={closePrompt}
        />
      )}
    </Screen>
  );
}

function TemplateList({
  templates,
  onPrompt,
}: {
  templates: Template[];
  onPrompt(prompt: Prompt): void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <FlashList
      data={templates}
      keyExtractor={(template) => template.id}
      contentContainerStyle={useContentPadding()}
      // Otherwise a template that is saved at the top would be added out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      ListEmptyComponent={<SkeletonRows />}
      renderItem={({ item: template, index }) => (
        <View style={styles.item}>
          {template.builtIn !== templates[index - 1]?.builtIn && (
            <SectionTitle
              title={t(template.builtIn ? 'planner.templates.builtIn' : 'planner.templates.own')}
            />
          )}
          <TemplateCard
            template={template}
            onPress={() => onPrompt({ kind: 'preview', templateId: template.id })}
            onOptionsPress={() => onPrompt({ kind: 'options', templateId: template.id })}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.md },
});
