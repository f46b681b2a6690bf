import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { IconSquare } from '@/components/IconSquare';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import type { IconName } from '@/constants/icons';
import { MIN_TOUCH_SIZE, palette, spacing } from '@/constants/theme';
import { describeTimeRange } from '@/features/planner/blockText';
import { useTranslation, type Translation } from '@/hooks/useTranslation';
import type { Template } from '../template';
import { DayStrip } from './DayStrip';

/** Only built-in templates have an icon and a colour of their own. */
export type ListedTemplate = Template & { icon?: IconName; color?: string };

function describeTemplate({ blocks }: Template, translation: Translation): string {
  const startMin = Math.min(...blocks.map((block) => block.startMin));
  const endMin = Math.max(...blocks.map((block) => block.endMin));
  return `${translation.t('planner.blockCount', { count: blocks.length })} · ${describeTimeRange({ startMin, endMin }, translation)}`;
}

type TemplateRowProps = Pick<ListRowProps, 'trailing' | 'onPress'> & { template: ListedTemplate };

export function TemplateRow({ template, ...rowProps }: TemplateRowProps): ReactNode {
  const translation = useTranslation();
  const { name, icon = 'bookmark', color = palette.violet } = template;
  return (
    <ListRow
      {...rowProps}
      title={name}
      subtitle={describeTemplate(template, translation)}
      leading={<IconSquare icon={icon} accent={color} />}
    />
  );
}

export function TemplateSummary(props: TemplateRowProps): ReactNode {
  return (
    <View style={styles.summary}>
      <TemplateRow {...props} />
      <DayStrip blocks={props.template.blocks} />
    </View>
  );
}

interface TemplateCardProps {
  template: ListedTemplate;
  onPress(): void;
  onOptionsPress(): void;
}

export function TemplateCard({ template, onPress, onOptionsPress }: TemplateCardProps): ReactNode {
  const translation = useTranslation();
  const { name, builtIn } = template;
  return (
    <View style={styles.container}>
      <TouchableCard
        label={name}
        accessibilityHint={describeTemplate(template, translation)}
        onPress={() => onPress()}
        style={styles.card}
      >
        <TemplateSummary
          template={template}
          trailing={
            builtIn ? (
              <Icon name="chevron-right" color="textSecondary" />
            ) : (
              <View style={styles.optionsSpace} />
            )
          }
        />
      </TouchableCard>
      {!builtIn && (
        <View style={styles.options}>
          <IconButton
            icon="dots-vertical"
            label={translation.t('planner.templates.optionsOf', { name })}
            onPress={onOptionsPress}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  container: { paddingBottom: spacing.sm },
  card: { paddingTop: 6 },
  optionsSpace: { width: MIN_TOUCH_SIZE / 2 },
  options: { position: 'absolute', top: 15, right: spacing.xs },
});
