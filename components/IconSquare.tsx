import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { withOpacity } from '@/utils/withOpacity';
import { Icon } from './Icon';

interface IconSquareProps {
  icon: IconName;
  /** A `palette` colour. */
  accent: string;
  size?: number;
  variant?: 'solid' | 'tinted';
}

export function IconSquare({ icon, accent, size = 44, variant = 'solid' }: IconSquareProps): ReactNode {
  const isSolid = variant === 'solid';
  const backgroundColor = isSolid ? accent : withOpacity(accent, 0.16);
  return (
    <View style={[styles.square, { width: size, height: size, borderRadius: size * 0.28, backgroundColor }]}>
      <Icon
        name={icon}
        size={Math.round(size * 0.54)}
        color="onAccent"
        accent={isSolid ? undefined : accent}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  square: { alignItems: 'center', justifyContent: 'center' },
});
