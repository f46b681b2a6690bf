import Slider from '@react-native-community/slider';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Path } from 'react-native-svg';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { getWatermarkMatrix, WATERMARK_GRAY_LEVEL } from '@/services/pdf/stamps/stampPlacement';
import { formatSvgPath } from '@/services/pdf/stamps/TextOutline';
import { MAX_WATERMARK_LENGTH, MIN_OPACITY_PERCENT, watermarkSchema } from '@/services/tools/optionSchemas';
import { InputPreview } from './InputPreview';
import type { OptionsFormProps } from './OptionsForm';
import { PositionField } from './PositionField';
import { readInitialOptions } from './readInitialOptions';
import { useOptionsForm } from './useOptionsForm';
import { useWatermarkOutline } from './useWatermarkOutline';

const GRAY_CHANNEL = Math.round(255 * WATERMARK_GRAY_LEVEL);
const WATERMARK_COLOR = `rgb(${GRAY_CHANNEL}, ${GRAY_CHANNEL}, ${GRAY_CHANNEL})`;

export function WatermarkForm({ inputs: [input], initialOptions, ref }: OptionsFormProps): ReactNode {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const [initialValues] = useState({
    ...watermarkSchema.getDefault(),
    text: '',
    ...readInitialOptions(watermarkSchema, initialOptions),
  });
  const { values, errors, setValues } = useOptionsForm(ref, watermarkSchema, initialValues);
  const placeholder = t('tools.watermark.placeholder');
  const { outline, unsupportedCharacters } = useWatermarkOutline(
    values.text.trim().slice(0, MAX_WATERMARK_LENGTH) || placeholder,
  );
  const characterError =
    unsupportedCharacters.length > 0
      ? t('tools.errors.unsupportedCharacters', { characters: unsupportedCharacters.join(' ') })
      : undefined;

  return (
    <>
      <InputPreview
        input={input}
        renderStamp={(page) =>
          outline && (
            <Path
              d={formatSvgPath(outline)}
              transform={`matrix(${getWatermarkMatrix(outline, page, values).join(' ')})`}
              fill={WATERMARK_COLOR}
              fillOpacity={values.opacityPercent / 100}
            />
          )
        }
      />
      <Card style={styles.card}>
        <TextField
          label={t('tools.watermark.text')}
          placeholder={placeholder}
          value={values.text}
          error={errors.text ?? characterError}
          onChangeText={(text) => setValues({ text })}
        />
        <Row style={styles.sliderLabel}>
          <Text size="caption" weight="semibold" color="textSecondary">
            {t('tools.watermark.opacity')}
          </Text>
          <Text weight="semibold">{`${values.opacityPercent}%`}</Text>
        </Row>
        <Slider
          accessibilityLabel={t('tools.watermark.opacity')}
          minimumValue={MIN_OPACITY_PERCENT}
          maximumValue={100}
          step={5}
          value={initialValues.opacityPercent}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors.primary}
          onValueChange={(opacityPercent) => setValues({ opacityPercent })}
          style={styles.slider}
        />
        <PositionField value={values.position} onChange={(position) => setValues({ position })} />
        <SwitchRow
          title={t('tools.watermark.diagonal')}
          isOn={values.isDiagonal}
          onChange={(isDiagonal) => setValues({ isDiagonal })}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: spacing.xs },
  sliderLabel: { justifyContent: 'space-between', marginTop: spacing.md },
  slider: { height: MIN_TOUCH_SIZE },
});
