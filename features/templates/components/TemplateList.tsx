import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { useContentPadding } from '@/components/ScrollContent';
import { SectionTitle } from '@/components/SectionTitle';
import { SkeletonRows } from '@/components/SkeletonRows';
import { palette, spacing } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTranslation } from '@/hooks/useTranslation';
import type { Template } from '../template';
import { TemplateCard } from './TemplateCard';

interface TemplateListProps {
  /** Empty while they load. */
  templates: Template[];
  onPress(templateId: string): void;
  onOptionsPress(templateId: string): void;
}

export function TemplateList({ templates, onPress, onOptionsPress }: TemplateListProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FlashList
      data={templates}
      keyExtractor={(template) => template.id}
      contentContainerStyle={useContentPadding()}
      // Otherwise a template that is saved at the top would be added out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<RoutinesRow />}
      ListHeaderComponentStyle={styles.header}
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
            onPress={() => onPress(template.id)}
            onOptionsPress={() => onOptionsPress(template.id)}
          />
        </View>
      )}
    />
  );
}

function RoutinesRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <RowGroup>
      <ListRow
        title={t('planner.routines.title')}
        subtitle={t('planner.routines.entryHint')}
        leading={<IconSquare variant="tinted" icon="calendar-sync-outline" accent={palette.indigo} />}
        trailing={<Icon name="chevron-right" color="textSecondary" />}
        onPress={() => navigation.navigate('Routines')}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  item: { gap: spacing.md },
});
