import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { Card } from './Card';

/** Stands in for a list while its records are read. */
export function SkeletonRows({ rowCount = 4 }: { rowCount?: number }): ReactNode {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const fillStyle = { backgroundColor: colors.fill };
  return (
    <View accessible aria-busy aria-label={t('common.loading')} style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <View style={[styles.square, fillStyle]} />
          <View style={styles.lines}>
            <View style={[styles.line, fillStyle]} />
            <View style={[styles.line, styles.shortLine, fillStyle]} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  square: { width: 44, height: 44, borderRadius: radius.md },
  lines: { flex: 1, gap: spacing.sm },
  line: { width: '70%', height: 12, borderRadius: radius.full },
  shortLine: { width: '40%' },
});
