import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { TabActions } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { BrandGradient } from '@/components/BrandGradient';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { IconName } from '@/constants/icons';
import type { TabParamList } from '@/constants/routes';
import { radius, spacing, TAB_BAR_HEIGHT } from '@/constants/theme';
import { useTabBarOffset } from '@/hooks/useBottomInset';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';

const TABS: { name: keyof TabParamList; icon: IconName }[] = [
  { name: 'Home', icon: 'home-outline' },
  { name: 'Tools', icon: 'wrench-outline' },
  { name: 'Planner', icon: 'calendar-clock-outline' },
  { name: 'Journal', icon: 'notebook-outline' },
  { name: 'Library', icon: 'folder-outline' },
];

const PILL_WIDTH = 110;
const PILL_SPRING = { damping: 20, stiffness: 210, mass: 0.85 };

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const bottom = useTabBarOffset();
  const [trackWidth, setTrackWidth] = useState(PILL_WIDTH);
  const pillOffset = (state.index * (trackWidth - PILL_WIDTH)) / (TABS.length - 1);
  const pillStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(pillOffset, PILL_SPRING) }],
  }));
  const skin = {
    backgroundColor: colors.card,
    borderColor: colors.border,
    boxShadow: `0 6px 18px ${colors.shadow}`,
  };
  return (
    <View style={[styles.capsule, skin, { bottom }]}>
      <View
        role="tablist"
        style={styles.track}
        onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
      >
        <Animated.View style={[styles.pill, pillStyle]}>
          <BrandGradient style={styles.pillFill} />
        </Animated.View>
        {TABS.map(({ name, icon }, index) => {
          const isSelected = index === state.index;
          const label = t(`common.tabs.${name}`);
          return (
            <Touchable
              key={name}
              role="tab"
              label={label}
              aria-selected={isSelected}
              onPress={() => navigation.dispatch(TabActions.jumpTo(name, state.routes[index]?.params))}
              style={[styles.tab, isSelected ? styles.selectedTab : styles.unselectedTab]}
            >
              <Icon name={icon} color={isSelected ? 'onAccent' : 'text'} />
              {isSelected && (
                <Text
                  size="caption"
                  weight="bold"
                  color="onAccent"
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.3}
                >
                  {label}
                </Text>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  capsule: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    height: TAB_BAR_HEIGHT,
    padding: 5,
    borderRadius: radius.full,
    borderWidth: 1,
  },
  track: { flex: 1, flexDirection: 'row' },
  pill: { position: 'absolute', top: 0, bottom: 0, width: PILL_WIDTH },
  pillFill: { flex: 1, borderRadius: TAB_BAR_HEIGHT / 2 - 6 },
  tab: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  selectedTab: { width: PILL_WIDTH },
  unselectedTab: { flex: 1 },
});
