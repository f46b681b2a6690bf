import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { BRAND_GRADIENT } from '@/constants/theme';

export function BrandGradient(props: ViewProps): ReactNode {
  return <LinearGradient colors={BRAND_GRADIENT} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} {...props} />;
}
