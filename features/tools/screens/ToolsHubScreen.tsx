import { Fragment, useState, type ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { SearchField } from '@/components/SearchField';
import { SectionTitle } from '@/components/SectionTitle';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTranslation } from '@/hooks/useTranslation';
import { ToolGrid } from '../components/ToolGrid';
import { UnfinishedJobs } from '../components/UnfinishedJobs';
import { openHubEntry, searchHubEntries, TOOL_CATEGORIES } from '../hubEntries';

export function ToolsHubScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = searchHubEntries(query);
  const sections = TOOL_CATEGORIES.map((category) => ({
    category,
    entries: matches.filter((entry) => entry.category === category),
  })).filter(({ entries }) => entries.length > 0);

  return (
    <Screen
      title={t('common.tabs.Tools')}
      subtitle={t('tools.hub.subtitle')}
      headerContent={<SearchField label={t('tools.hub.search')} query={query} onChange={setQuery} />}
    >
      <ScrollContent keyboardDismissMode="on-drag">
        {query === '' && <UnfinishedJobs />}
        {sections.map(({ category, entries }) => (
          <Fragment key={category}>
            <SectionTitle title={t(`tools.categories.${category}`)} />
            <ToolGrid entries={entries} onPress={(entry) => openHubEntry(navigation, entry)} />
          </Fragment>
        ))}
        {sections.length === 0 && (
          <EmptyState
            icon="magnify"
            title={t('tools.hub.noMatchTitle')}
            message={t('tools.hub.noMatchMessage')}
            action={{ label: t('tools.hub.showAll'), onPress: () => setQuery('') }}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
