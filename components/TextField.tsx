import { useState, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radius, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { Field, type FieldProps } from './Field';
import { Row } from './Row';
import { TextInput, type TextInputProps } from './TextInput';

/** Returns the filled frame that text and picker fields share. */
export function useFieldFrameStyle(error: string | undefined, isFocused = false): StyleProp<ViewStyle> {
  const { colors } = useTheme();
  const validBorderColor = isFocused ? colors.primary : colors.fill;
  return [
    styles.frame,
    { backgroundColor: colors.fill, borderColor: error ? colors.danger : validBorderColor },
  ];
}

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  /** A unit or a button at the end of the frame. */
  trailing?: ReactNode;
}

export function TextField({ label, error, hint, style, trailing, ...inputProps }: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <Row gap="sm" style={useFieldFrameStyle(error, isFocused)}>
        <TextInput
          {...inputProps}
          label={label}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {trailing}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: 48, borderRadius: radius.md, borderWidth: 1.5, paddingHorizontal: spacing.md },
  input: { flex: 1, minHeight: 45, paddingVertical: spacing.sm, paddingHorizontal: 0 },
  multiline: { minHeight: 88, paddingTop: spacing.md },
});
