import type { ReactNode } from 'react';
import { Text as SvgText } from 'react-native-svg';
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
const NUMBER_COLOR = themes.light.colors.text;
// At its true size the number is 3 pixels high. It has a minimum size, so a smaller page enlarges it.
const ENLARGEMENT = 6;

export function PageNumbersForm({ inputs: [input], initialOptions, ref }: OptionsFormProps): ReactNode {
  const { t } = useTranslation();
  const defaults = pageNumbersSchema.getDefault();
  const initialValues = { ...defaults, ...readInitialOptions(pageNumbersSchema, initialOptions) };
  const { values, errors, setValues } = useOptionsForm(ref, pageNumbersSchema, {
    position: initialValues.position,
    startNumber: String(initialValues.startNumber),
  });
  const { startNumber = defaults.startNumber } = readInitialOptions(pageNumbersSchema, values);

  function renderNumber({ width, height }: Size): ReactNode {
    const smallPage = { width: width / ENLARGEMENT, height: height / ENLARGEMENT };
    const { x, y, fontSize } = getPageNumberPlacement(startNumber, smallPage, values.position);
    return (
      <SvgText
        x={x * ENLARGEMENT}
        y={y * ENLARGEMENT}
        fontSize={fontSize * ENLARGEMENT}
        fontFamily="Inter_700Bold"
        fill={NUMBER_COLOR}
      >
        {String(startNumber)}
      </SvgText>
    );
  }

  return (
    <>
      <InputPreview input={input} renderStamp={renderNumber} />
      <Card>
        <PositionField value={values.position} onChange={(position) => setValues({ position })} />
        <TextField
          label={t('tools.pageNumbers.start')}
          hint={t('tools.pageNumbers.previewHint')}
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
