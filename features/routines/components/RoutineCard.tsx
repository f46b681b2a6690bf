import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { radius, spacing } from '@/constants/theme';
import { TemplateSummary } from '@/features/templates/components/TemplateCard';
import type { Template } from '@/features/templates/template';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { WEEKDAYS } from '@/utils/calendarDate';

interface RoutineCardProps {
  template: Template;
  weekdays: readonly number[];
  onPress(): void;
}

export function RoutineCard({ template, weekdays, onPress }: RoutineCardProps): ReactNode {
  const { colors } = useTheme();
  const { formatWeekday } = useTranslation();
  return (
    <TouchableCard
      label={[template.name, ...weekdays.map((weekday) => formatWeekday(weekday, 'weekday'))].join(', ')}
      onPress={() => onPress()}
      style={styles.card}
    >
      <TemplateSummary template={template} trailing={<Icon name="chevron-right" color="textSecondary" />} />
      <Row gap="xs">
        {WEEKDAYS.map((weekday) => {
          const isAssigned = weekdays.includes(weekday);
          return (
            <View key={weekday} style={[styles.day, isAssigned && { backgroundColor: colors.primaryFill }]}>
              <Text
                size="micro"
                weight="semibold"
                color={isAssigned ? 'onAccent' : 'textSecondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {formatWeekday(weekday, 'weekdayShort')}
              </Text>
            </View>
          );
        })}
      </Row>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 6 },
  day: { flex: 1, alignItems: 'center', borderRadius: radius.full, paddingVertical: spacing.xs + 1 },
});
