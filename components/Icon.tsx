import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import type { IconName } from '@/constants/icons';
import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { lightenColor } from '@/utils/lightenColor';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A `palette` colour, used in place of `color`. */
  accent?: string;
}

/** A decorative icon. The control around it carries the label. */
export function Icon({ name, size = 22, color = 'text', accent }: IconProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  // The palette is made for light surfaces, and is too dim on dark ones.
  const accentColor = accent && colorScheme === 'dark' ? lightenColor(accent, 0.35) : accent;
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={accentColor ?? colors[color]} />;
}
