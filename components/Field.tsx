import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '@/constants/theme';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  error?: string;
  /** Shown while there is no error. */
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

/** A label above a control, and its error or hint below. */
export function Field({
  label,
  error,
  hint,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const note = error ?? hint;
  return (
    <View style={[styles.field, style]}>
      <Text size="caption" weight="semibold" color="textSecondary">
        {label}
      </Text>
      {children}
      {note ? (
        <Text
          size="caption"
          role={error ? 'alert' : undefined}
          aria-live="polite"
          color={error ? 'danger' : 'textSecondary'}
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs + 2 },
});
