import { Children, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { getFontStyle, type FontWeight } from '@/constants/fonts';
import { fontSize, MAX_FONT_SCALE, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export type TextSize = keyof typeof fontSize;

const DEFAULT_WEIGHTS: Record<TextSize, FontWeight> = {
  micro: 'regular',
  caption: 'regular',
  body: 'regular',
  heading: 'bold',
  title: 'extraBold',
  display: 'extraBold',
  timer: 'extraBold',
};

export interface TextProps extends NativeTextProps {
  size?: TextSize;
  weight?: FontWeight;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  size = 'body',
  weight,
  color = 'text',
  align,
  style,
  'aria-live': liveRegion,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const text = Children.toArray(props.children).join('');
  const fontStyle = getFontStyle(text, fontSize[size], weight ?? DEFAULT_WEIGHTS[size]);
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // The native Text ignores aria-live.
      accessibilityLiveRegion={liveRegion === 'off' ? undefined : liveRegion}
      {...props}
      style={[fontStyle, { color: colors[color], textAlign: align }, style]}
    />
  );
}
