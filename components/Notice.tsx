import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '@/constants/icons';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { TONES, type Tone } from './tones';
import { Touchable } from './Touchable';

export interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

/** An inline message, with an optional action. */
export function Notice({ message, tone = 'info', icon = TONES[tone].icon, action }: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <Row gap="sm" aria-live="polite" style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={20} color={foreground} />
      <Text size="caption" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable label={action.label} onPress={() => action.onPress()} style={styles.action}>
          <Text size="caption" weight="bold" color={foreground} align="right">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    borderRadius: radius.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    minHeight: 48,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '35%',
    marginLeft: spacing.xs,
    justifyContent: 'center',
  },
});
