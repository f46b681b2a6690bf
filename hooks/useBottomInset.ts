import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, TAB_BAR_HEIGHT } from '@/constants/theme';

export const HasTabBarContext = createContext(false);

/** Returns the distance from the bottom edge of the screen to the tab bar. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

/** Returns the height that the system bar and the floating tab bar cover. */
export function useBottomInset(): number {
  const offset = useTabBarOffset();
  return useHasTabBar() ? offset + TAB_BAR_HEIGHT : offset;
}

export function useHasTabBar(): boolean {
  return use(HasTabBarContext);
}
