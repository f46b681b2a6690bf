import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { spacing } from '@/constants/theme';
import { Button, type ButtonProps } from './Button';
import { PagesIllustration } from './PagesIllustration';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: ButtonProps;
}

/** Fills a screen that has nothing to show, or could not show it, and says what to do next. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <PagesIllustration icon={icon} />
      <Text role="heading" size="title" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  message: { maxWidth: 300 },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xl },
});
