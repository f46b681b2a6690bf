import type { ReactNode, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  StyleSheet,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { getFontStyle } from '@/constants/fonts';
import { fontSize, MAX_FONT_SCALE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export interface TextInputProps extends NativeTextInputProps {
  /** What a screen reader announces. */
  label: string;
  ref?: Ref<NativeTextInput>;
}

/** A text input in the app's font and colours, without a frame. */
export function TextInput({ label, style, ...props }: TextInputProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const { lineHeight, ...fontStyle } = getFontStyle(
    props.value || props.placeholder || '',
    fontSize.body,
    'regular',
  );
  return (
    <NativeTextInput
      aria-label={label}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      {...props}
      // A line height moves the text of a single-line input off centre on iOS.
      style={[
        styles.input,
        fontStyle,
        { color: colors.text },
        props.multiline && [styles.multiline, { lineHeight }],
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, outlineStyle: 'solid', outlineWidth: 0 },
  multiline: { textAlignVertical: 'top' },
});
