import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';

/** The dimmed area behind a sheet or dialog; pressing it closes them. */
export function Scrim({ onPress }: { onPress?(): void }): ReactNode {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const style = [StyleSheet.absoluteFill, { backgroundColor: colors.scrim }];
  if (!onPress) return <View style={style} />;
  return <Pressable role="button" aria-label={t('common.close')} onPress={() => onPress()} style={style} />;
}
