import { useRecordKeys, useRecords } from '@/hooks/useRecords';
import { useTranslation } from '@/hooks/useTranslation';
import { getBuiltInTemplates } from './builtInTemplates';
import { templateCollection, type Template } from './template';

/** Lists the user's own templates by name, then the built-in ones. */
export function useTemplates(): { templates: Template[]; isLoading: boolean } {
  const { t } = useTranslation();
  const { records, isLoading } = useRecords(templateCollection, useRecordKeys(templateCollection));
  const ownTemplates = [...records].sort((first, second) => first.name.localeCompare(second.name));
  return { templates: [...ownTemplates, ...getBuiltInTemplates(t)], isLoading };
}
