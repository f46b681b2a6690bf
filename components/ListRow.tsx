import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '@/constants/theme';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  /** Decoration before the text, such as an `IconSquare`. */
  leading?: ReactNode;
  /** Decoration after the text, such as a chevron or a badge. */
  trailing?: ReactNode;
  /** A separate touch target at the end of the row. */
  control?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  control,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text weight="semibold" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text size="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );
  return (
    <Row gap="sm">
      {onPress ? (
        <Touchable
          label={subtitle ? `${title}, ${subtitle}` : title}
          onPress={() => onPress()}
          style={styles.main}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {control}
    </Row>
  );
}

const styles = StyleSheet.create({
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
