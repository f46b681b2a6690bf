import type { IconName } from '@/constants/icons';
import type { ColorName } from '@/constants/theme';

export const TONES = {
  neutral: { foreground: 'textSecondary', background: 'fill', icon: 'information-outline' },
  info: { foreground: 'primary', background: 'primaryTint', icon: 'information-outline' },
  success: { foreground: 'success', background: 'successTint', icon: 'check-circle' },
  warning: { foreground: 'warning', background: 'warningTint', icon: 'alert' },
  danger: { foreground: 'danger', background: 'dangerTint', icon: 'alert-circle' },
} satisfies Record<string, { foreground: ColorName; background: ColorName; icon: IconName }>;

export type Tone = keyof typeof TONES;
