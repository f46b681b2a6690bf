import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';

interface NumberFieldProps {
  label: string;
  unit: 'px' | 'KB';
  value: string;
  onChangeText(text: string): void;
  placeholder?: string;
  error?: string;
}

export function NumberField({ unit, ...fieldProps }: NumberFieldProps): ReactNode {
  return (
    <TextField
      {...fieldProps}
      inputMode={unit === 'px' ? 'numeric' : 'decimal'}
      maxLength={9}
      selectTextOnFocus
      style={styles.field}
      trailing={
        <Text size="caption" color="textSecondary">
          {unit}
        </Text>
      }
    />
  );
}

/** Two `NumberField`s of equal width, which stay aligned when one shows an error. */
export function NumberFieldRow({ children }: { children: ReactNode }): ReactNode {
  return <Row style={styles.row}>{children}</Row>;
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  field: { flex: 1 },
});
