import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '@/components/Button';
import { Text } from '@/components/Text';
import { spacing } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';

interface StepContentProps {
  title: string;
  message: string;
  mainAction: ButtonProps;
  onSkip?(): void;
  children: ReactNode;
}

export function StepContent({ title, message, mainAction, onSkip, children }: StepContentProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ScrollView style={styles.scroll} contentContainerStyle={styles.content}>
        <Text role="heading" size="title">
          {title}
        </Text>
        <Text color="textSecondary" style={styles.message}>
          {message}
        </Text>
        {children}
      </ScrollView>
      <View>
        <Button {...mainAction} />
        {onSkip && (
          <Button variant="link" label={t('common.skip')} isDisabled={mainAction.isBusy} onPress={onSkip} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0 },
  content: { gap: spacing.sm },
  message: { marginTop: -spacing.xs, marginBottom: spacing.xs },
});
