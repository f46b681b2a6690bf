import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { Button, type ButtonProps } from './Button';
import { Overlay } from './Overlay';
import { Scrim } from './Scrim';
import { Text } from './Text';

export interface DialogProps {
  title: string;
  message?: string;
  cancelLabel?: string;
  /** Each action is responsible for closing the dialog. */
  actions?: ButtonProps[];
  /** False when only the Cancel button and the back button close the dialog. */
  isDismissable?: boolean;
  onClose(): void;
  children?: ReactNode;
}

/** A centred question with a Cancel button. It is open while it is rendered. */
export function Dialog({
  title,
  message,
  cancelLabel,
  actions = [],
  isDismissable = true,
  onClose,
  children,
}: DialogProps): ReactNode {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Overlay onClose={onClose}>
      <Scrim onPress={isDismissable ? onClose : undefined} />
      <KeyboardAvoidingView behavior="padding" style={[styles.container, { paddingTop: insets.top }]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={[styles.dialog, { backgroundColor: colors.card, borderColor: colors.border }]}
          contentContainerStyle={styles.content}
        >
          <Text role="heading" size="heading">
            {title}
          </Text>
          {message ? <Text color="textSecondary">{message}</Text> : null}
          {children}
          {actions.map((action) => (
            <Button key={action.label} {...action} />
          ))}
          <Button variant="link" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
        </ScrollView>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center', paddingHorizontal: spacing.xl, pointerEvents: 'box-none' },
  dialog: { flexGrow: 0, marginVertical: spacing.lg, borderRadius: radius.sheet, borderWidth: 1 },
  content: { padding: spacing.xl - spacing.xs, paddingBottom: spacing.sm, gap: spacing.md },
});
