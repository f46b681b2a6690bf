import { useState, type ReactNode } from 'react';
import { ActionSheet } from '@/components/ActionSheet';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { showToast } from '@/components/Toast';
import type { ScreenProps } from '@/constants/routes';
import { useBlockActions } from '@/features/planner/useBlockActions';
import { useBlocks } from '@/features/planner/useBlocks';
import { RoutineSheet } from '@/features/routines/components/RoutineSheet';
import { useWeekTemplateIds } from '@/features/routines/useRoutines';
import { useFeatureStore } from '@/hooks/useRuntime';
import { useTranslation } from '@/hooks/useTranslation';
import { TemplateList } from '../components/TemplateList';
import { TemplateNameDialog } from '../components/TemplateNameDialog';
import { TemplatePreview } from '../components/TemplatePreview';
import type { Template } from '../template';
import { createTemplateStore, type ApplyMode } from '../templateStore';
import { useTemplates } from '../useTemplates';

interface Prompt {
  kind: 'preview' | 'routine' | 'options' | 'rename' | 'saveDay';
  templateId?: string;
}

export function TemplatesScreen({ route, navigation }: ScreenProps<'Templates'>): ReactNode {
  const { date } = route.params;
  const { t, formatDate } = useTranslation();
  const store = useFeatureStore(createTemplateStore);
  const { reportResult } = useBlockActions();
  const { blocks, isLoading: isDayLoading } = useBlocks(date);
  const { templates, isLoading } = useTemplates();
  const { templateIds: routineTemplateIds, isLoading: isWeekLoading } = useWeekTemplateIds();
  const [prompt, setPrompt] = useState<Prompt>();
  const promptTemplate = templates.find(({ id }) => id === prompt?.templateId);
  // A study block's pages belong to its one day.
  const reusableBlocks = blocks.filter(({ study }) => study === null);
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
    if (await store.saveAsTemplate(name, reusableBlocks))
      showToast({ tone: 'success', message: t('planner.templates.saved', { name }) });
  }

  function deleteTemplate(template: Template): void {
    const isRoutine = routineTemplateIds.includes(template.id);
    void store.deleteTemplate(template.id);
    showToast({
      icon: 'trash-can-outline',
      message: t(isRoutine ? 'planner.routines.templateDeleted' : 'planner.templates.deleted', {
        name: template.name,
      }),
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
          onRepeat={() => setPrompt({ kind: 'routine', templateId: id })}
          onClose={closePrompt}
        />
      );
    }
    if (prompt?.kind === 'routine') return <RoutineSheet template={template} onClose={closePrompt} />;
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
        reusableBlocks.length > 0 && (
          <Button
            variant="secondary"
            icon="bookmark-plus-outline"
            label={t('planner.templates.saveDay')}
            onPress={() => setPrompt({ kind: 'saveDay' })}
          />
        )
      }
    >
      <TemplateList
        templates={isLoading || isDayLoading || isWeekLoading ? [] : templates}
        onPress={(templateId) => setPrompt({ kind: 'preview', templateId })}
        onOptionsPress={(templateId) => setPrompt({ kind: 'options', templateId })}
      />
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
