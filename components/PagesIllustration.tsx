import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Rect } from 'react-native-svg';
import type { IconName } from '@/constants/icons';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { IconSquare } from './IconSquare';

const LINE_WIDTHS = [42, 34, 42, 28, 38];

function Page({ transform }: { transform: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <G transform={transform}>
      <Rect width={62} height={80} rx={8} fill={colors.card} stroke={colors.outline} strokeOpacity={0.45} />
      <Rect x={10} y={12} width={24} height={6} rx={2} fill={colors.primary} />
      {LINE_WIDTHS.map((width, index) => (
        <Rect
          key={index}
          x={10}
          y={27 + index * 9}
          width={width}
          height={3}
          rx={1.5}
          fill={colors.outline}
          opacity={0.35}
        />
      ))}
    </G>
  );
}

export function PagesIllustration({ icon }: { icon: IconName }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.container}>
      <Svg width={132} height={132}>
        <Circle cx={66} cy={66} r={66} fill={colors.primaryTint} />
        <Page transform="translate(18 30) rotate(-10)" />
        <Page transform="translate(54 24) rotate(7)" />
      </Svg>
      <View style={styles.icon}>
        <IconSquare icon={icon} accent={colors.primaryFill} size={42} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: spacing.sm },
  icon: { position: 'absolute', right: -spacing.xs, bottom: spacing.xs },
});
