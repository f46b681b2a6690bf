import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Field } from '@/components/Field';
import { Icon } from '@/components/Icon';
import { PickerField } from '@/components/PickerField';
import { Sheet } from '@/components/Sheet';
import { Touchable } from '@/components/Touchable';
import { ACTIVITY_COLOR_NAMES, ACTIVITY_ICONS } from '@/constants/activities';
import { MIN_TOUCH_SIZE, palette, radius, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import type { BlockFieldsProps } from '../blockForm';

export function AppearanceFields({ values, onChange }: BlockFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  const renderIconSheet = (onClose: () => void): ReactNode => (
    <Sheet title={t('planner.editor.icon')} onClose={onClose}>
      <View role="radiogroup" style={styles.grid}>
        {ACTIVITY_ICONS.map((icon) => {
          const isSelected = icon === values.icon;
          return (
            <Touchable
              key={icon}
              role="radio"
              label={t(`planner.presets.icons.${icon}`)}
              aria-checked={isSelected}
              onPress={() => {
                onChange({ icon });
                onClose();
              }}
              style={styles.iconCell}
            >
              <View style={[styles.icon, { backgroundColor: isSelected ? values.color : colors.fill }]}>
                <Icon name={icon} size={24} color={isSelected ? 'onAccent' : 'text'} />
              </View>
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );

  return (
    <Card>
      <PickerField
        label={t('planner.editor.icon')}
        icon={values.icon}
        valueText={t(`planner.presets.icons.${values.icon}`)}
        renderPrompt={renderIconSheet}
      />
      <Field label={t('planner.editor.color')}>
        <View role="radiogroup" style={styles.grid}>
          {ACTIVITY_COLOR_NAMES.map((name) => (
            <Touchable
              key={name}
              role="radio"
              label={t(`planner.presets.colors.${name}`)}
              aria-checked={palette[name] === values.color}
              onPress={() => onChange({ color: palette[name] })}
              style={styles.colorCell}
            >
              <View style={[styles.swatch, { backgroundColor: palette[name] }]}>
                {palette[name] === values.color && <Icon name="check" size={20} color="onAccent" />}
              </View>
            </Touchable>
          ))}
        </View>
      </Field>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  iconCell: { width: '16.66%', paddingVertical: spacing.xs, alignItems: 'center' },
  icon: {
    width: 46,
    height: 46,
    borderRadius: radius.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
  colorCell: { width: '20%', height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  swatch: {
    width: 34,
    height: 34,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
