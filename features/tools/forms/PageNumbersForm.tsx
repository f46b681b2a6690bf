import type { ReactNode } from 'react';
import { Circle, Text as SvgText } from 'react-native-svg';
import { Card } from '@/components/Card';
import { TextField } from '@/components/TextField';
import { themes } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';
import { getPageNumberPlacement, type Size } from '@/services/pdf/stamps/stampPlacement';
import { pageNumbersSchema } from '@/services/tools/optionSchemas';
import { InputPreview } from './InputPreview';
import type { OptionsFormProps } from './OptionsForm';
import { PositionField } from './PositionField';
import { readInitialOptions } from './readInitialOptions';
import { useOptionsForm } from './useOptionsForm';

// A page is white in both themes.
const PAPER_COLORS = themes.light.colors;

export function PageNumbersForm({ inputs: [input], initialOptions, ref }: OptionsFormProps): ReactNode {
  const { t } = useTranslation();
  const defaults = pageNumbersSchema.getDefault();
  const initialValues = { ...defaults, ...readInitialOptions(pageNumbersSchema, initialOptions) };
  const { values, errors, setValues } = useOptionsForm(ref, pageNumbersSchema, {
    position: initialValues.position,
    startNumber: String(initialValues.startNumber),
  });
  const { startNumber = defaults.startNumber } = readInitialOptions(pageNumbersSchema, values);

  function renderNumber(page: Size): ReactNode {
    const { x, y, width, fontSize } = getPageNumberPlacement(startNumber, page, values.position);
    return (
      <>
        {/* At its true size the number is a few pixels high, so a ring points it out. */}
        <Circle
          cx={x + width / 2}
          cy={y - fontSize / 3}
          r={width / 2 + 1.6 * fontSize}
          fill={PAPER_COLORS.primary}
          fillOpacity={0.12}
          stroke={PAPER_COLORS.primary}
          strokeWidth={fontSize / 3}
        />
        <SvgText x={x} y={y} fontSize={fontSize} fontFamily="Helvetica, sans-serif" fill={PAPER_COLORS.text}>
          {String(startNumber)}
        </SvgText>
      </>
    );
  }

  return (
    <>
      <InputPreview input={input} renderStamp={renderNumber} />
      <Card>
        <PositionField value={values.position} onChange={(position) => setValues({ position })} />
        <TextField
          label={t('tools.pageNumbers.start')}
          keyboardType="number-pad"
          placeholder={String(defaults.startNumber)}
          value={values.startNumber}
          error={errors.startNumber}
          onChangeText={(text) => setValues({ startNumber: text })}
        />
      </Card>
    </>
  );
}
