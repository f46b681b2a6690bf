import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { OverlayHost } from '@/components/Overlay';
import { ScreenBannerContext } from '@/components/Screen';
import { FocusBar } from '@/features/focus/components/FocusBar';
import { createNavigationRef } from '@/hooks/createNavigationRef';
import { useFeatureStore } from '@/hooks/useRuntime';
import { useTheme } from '@/hooks/useTheme';
import { RootNavigator } from './RootNavigator';

export function AppNavigation(): ReactNode {
  const { colors, colorScheme } = useTheme();
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  return (
    <NavigationContainer ref={useFeatureStore(createNavigationRef)} theme={theme}>
      <OverlayHost>
        <ScreenBannerContext value={<FocusBar />}>
          <RootNavigator />
        </ScreenBannerContext>
      </OverlayHost>
    </NavigationContainer>
  );
}
