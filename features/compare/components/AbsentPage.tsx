import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { radius, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';

/** Stands opposite a page that only the other PDF has. */
export function AbsentPage({
  pageNumber,
  style,
}: {
  pageNumber: number;
  style: StyleProp<ViewStyle>;
}): ReactNode {
  const { colors } = useTheme();
  const { t } = useTranslation();
  return (
    <View style={[styles.page, { borderColor: colors.outline }, style]}>
      <Icon name="file-hidden" size={28} color="textSecondary" />
      <Text size="caption" color="textSecondary" align="center">
        {t('viewer.compare.absentPage', { pageNumber })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.sm,
  },
});
