import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { Sheet } from '@/components/Sheet';
import { SkeletonRows } from '@/components/SkeletonRows';
import { TemplateRow } from '@/features/templates/components/TemplateCard';
import { useTemplates } from '@/features/templates/useTemplates';
import { useTranslation } from '@/hooks/useTranslation';
import { RoutineCard } from '../components/RoutineCard';
import { RoutineSheet } from '../components/RoutineSheet';
import { listTemplateWeekdays } from '../routineRules';
import { useWeekTemplateIds } from '../useRoutines';

export function RoutinesScreen(): ReactNode {
  const { t } = useTranslation();
  const { templates, isLoading: areTemplatesLoading } = useTemplates();
  const { templateIds, isLoading } = useWeekTemplateIds();
  const [sheet, setSheet] = useState<{ templateId?: string }>();
  const sheetTemplate = templates.find(({ id }) => id === sheet?.templateId);
  const assignedTemplates = templates.filter(({ id }) => templateIds.includes(id));
  const addAction = { label: t('planner.routines.add'), onPress: () => setSheet({}) };
  const closeSheet = (): void => setSheet(undefined);

  function renderContent(): ReactNode {
    if (isLoading || areTemplatesLoading) return <SkeletonRows rowCount={2} />;
    if (assignedTemplates.length === 0) {
      return (
        <EmptyState
          icon="calendar-sync-outline"
          title={t('planner.routines.emptyTitle')}
          message={t('planner.routines.emptyMessage')}
          action={addAction}
        />
      );
    }
    return (
      <>
        {assignedTemplates.map((template) => (
          <RoutineCard
            key={template.id}
            template={template}
            weekdays={listTemplateWeekdays(templateIds, template.id)}
            onPress={() => setSheet({ templateId: template.id })}
          />
        ))}
        <Notice tone="neutral" icon="information-outline" message={t('planner.routines.editNote')} />
      </>
    );
  }

  return (
    <Screen
      title={t('planner.routines.title')}
      subtitle={t('planner.routines.subtitle')}
      footer={assignedTemplates.length > 0 && <Button icon="plus" {...addAction} />}
    >
      <ScrollContent>{renderContent()}</ScrollContent>
      {sheet && !sheetTemplate && (
        <Sheet title={t('planner.routines.chooseTemplate')} onClose={closeSheet}>
          <View>
            {templates.map((template) => (
              <TemplateRow
                key={template.id}
                template={template}
                onPress={() => setSheet({ templateId: template.id })}
              />
            ))}
          </View>
        </Sheet>
      )}
      {sheetTemplate && <RoutineSheet template={sheetTemplate} onClose={closeSheet} />}
    </Screen>
  );
}
