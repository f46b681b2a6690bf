import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { IconName } from '@/constants/icons';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface BlockPillProps {
  icon: IconName;
  text: string;
  label: string;
  /** True when the text is cut short to make room for the pill beside it. */
  canShrink?: boolean;
  onPress(): void;
}

/** A small button on a block's card. */
export function BlockPill({ icon, text, label, canShrink, onPress }: BlockPillProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable label={label} onPress={() => onPress()} style={[styles.target, canShrink && styles.shrinking]}>
      <Row gap="xs" style={[styles.pill, { backgroundColor: colors.card }]}>
        <Icon name={icon} size={14} color="textSecondary" />
        <Text
          size="micro"
          weight="semibold"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.shrinking}
        >
          {text}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { height: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, paddingTop: 6 },
  shrinking: { flexShrink: 1 },
  pill: { borderRadius: radius.full, paddingHorizontal: spacing.sm, minHeight: 22 },
});
