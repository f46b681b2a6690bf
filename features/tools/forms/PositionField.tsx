import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Field } from '@/components/Field';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { STAMP_POSITIONS, type StampPosition } from '@/services/tools/optionSchemas';

interface PositionFieldProps {
  value: StampPosition;
  onChange(value: StampPosition): void;
}

export function PositionField({ value, onChange }: PositionFieldProps): ReactNode {
  const { colors } = useTheme();
  const { t } = useTranslation();
  return (
    <Row>
      <Field label={t('tools.position.label')} style={styles.field}>
        <Text weight="semibold">{t(`tools.position.${value}`)}</Text>
      </Field>
      <View role="radiogroup" style={styles.grid}>
        {STAMP_POSITIONS.map((position) => (
          <Touchable
            key={position}
            role="radio"
            label={t(`tools.position.${position}`)}
            aria-checked={position === value}
            onPress={() => onChange(position)}
            style={[styles.cell, { backgroundColor: position === value ? colors.primaryFill : colors.fill }]}
          >
            {position === value ? (
              <Icon name="check" size={18} color="onAccent" />
            ) : (
              <Icon name="circle-small" color="outline" />
            )}
          </Touchable>
        ))}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  grid: {
    width: 3 * MIN_TOUCH_SIZE + 2 * spacing.xs + 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
  },
  cell: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radius.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
