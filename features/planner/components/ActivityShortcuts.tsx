import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Field } from '@/components/Field';
import { IconSquare } from '@/components/IconSquare';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { ACTIVITIES, COMMON_ACTIVITIES } from '@/constants/activities';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';

type CommonActivity = (typeof COMMON_ACTIVITIES)[number];

// Alternating keeps the most common activities at the visible start of both rows.
const ACTIVITY_ROWS = [0, 1].map((rowIndex) =>
  COMMON_ACTIVITIES.filter((_, index) => index % 2 === rowIndex),
);

interface ActivityShortcutsProps {
  selectedKey: string | null;
  onSelect(activity: CommonActivity): void;
}

export function ActivityShortcuts({ selectedKey, onSelect }: ActivityShortcutsProps): ReactNode {
  const { colors } = useTheme();
  const { t } = useTranslation();

  function renderActivity(activity: CommonActivity): ReactNode {
    const { icon, color } = ACTIVITIES[activity.key];
    const title = t(`planner.presets.activities.${activity.key}`);
    const isSelected = activity.key === selectedKey;
    return (
      <Touchable
        key={activity.key}
        role="radio"
        label={title}
        aria-checked={isSelected}
        onPress={() => onSelect(activity)}
        style={[
          styles.activity,
          {
            backgroundColor: isSelected ? colors.primaryTint : colors.card,
            borderColor: isSelected ? colors.primary : colors.border,
          },
        ]}
      >
        <IconSquare icon={icon} accent={color} size={28} />
        <Text size="caption" weight="semibold">
          {title}
        </Text>
      </Touchable>
    );
  }

  return (
    <Field label={t('planner.editor.commonActivities')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.rows}
      >
        {ACTIVITY_ROWS.map((activities, rowIndex) => (
          <Row key={rowIndex} gap="sm">
            {activities.map(renderActivity)}
          </Row>
        ))}
      </ScrollView>
    </Field>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -spacing.lg },
  rows: { flexDirection: 'column', gap: spacing.sm, paddingHorizontal: spacing.lg },
  activity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: 7,
    paddingRight: spacing.md,
    borderRadius: radius.button,
    borderWidth: 1,
  },
});
