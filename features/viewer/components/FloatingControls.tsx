import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/Row';
import { radius, spacing } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useTheme } from '@/hooks/useTheme';

/** A capsule that floats above the bottom of a document. */
export function FloatingControls({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const style = {
    bottom: useBottomInset() + spacing.xs,
    backgroundColor: colors.card,
    borderColor: colors.border,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  };
  return (
    <Row gap="xs" style={[styles.capsule, style]}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  capsule: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.full,
  },
});
