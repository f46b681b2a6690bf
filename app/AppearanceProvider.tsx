import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { themes } from '@/constants/theme';
import type { Settings } from '@/features/settings/settings';
import { ThemeContext } from '@/hooks/useTheme';
import { createTranslation, TranslationContext } from '@/hooks/useTranslation';
import type { DeviceLocale } from '@/services/interfaces/DeviceLocale';

interface AppearanceProviderProps extends Pick<Settings, 'language' | 'theme'> {
  deviceLocale: DeviceLocale;
  children: ReactNode;
}

export function AppearanceProvider({
  language,
  theme,
  deviceLocale,
  children,
}: AppearanceProviderProps): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = theme === 'system' ? systemScheme : theme;
  const translation = useMemo(
    () => createTranslation(language, deviceLocale.uses24HourClock()),
    [deviceLocale, language],
  );
  useEffect(() => void setBackgroundColorAsync(themes[colorScheme].colors.background), [colorScheme]);
  useEffect(() => hideSplashScreen(), []);
  return (
    <ThemeContext value={themes[colorScheme]}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <TranslationContext value={translation}>{children}</TranslationContext>
    </ThemeContext>
  );
}
