import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { spacing } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';

interface SelectionSummaryProps {
  selectedCount: number;
  onSelectAll(): void;
  onClear(): void;
  /** A notice above the summary. */
  children?: ReactNode;
}

export function SelectionSummary({
  selectedCount,
  onSelectAll,
  onClear,
  children,
}: SelectionSummaryProps): ReactNode {
  const { t } = useTranslation();
  const hasSelection = selectedCount > 0;
  return (
    <View style={styles.container}>
      {children}
      <Row gap="sm" style={styles.row}>
        <Text
          aria-live="polite"
          size="caption"
          weight={hasSelection ? 'bold' : 'regular'}
          color={hasSelection ? 'text' : 'textSecondary'}
          style={styles.text}
        >
          {hasSelection
            ? t('viewer.organizer.selected', { count: selectedCount })
            : t('viewer.organizer.hint')}
        </Text>
        <Button
          variant="link"
          label={t(hasSelection ? 'common.clear' : 'library.selection.all')}
          onPress={hasSelection ? onClear : onSelectAll}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  row: { marginRight: -spacing.sm },
  text: { flex: 1 },
});
