import { useLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useServices } from '../hooks/useRuntime';
import { useAppSelector } from '../hooks/useStore';
import { IsDarkContext } from '../hooks/useTheme';
import { i18n, resolveLanguage } from '../i18n';

/** Applies the chosen theme and language, each of which follows the device by default. */
export function PreferencesProvider({ children }: { children: ReactNode }) {
  const { setSystemTheme } = useServices();
  const theme = useAppSelector((state) => state.preferences.theme);
  const chosenLanguage = useAppSelector((state) => state.preferences.language);
  const deviceScheme = useColorScheme();
  const [deviceLocale] = useLocales();
  const isDark = (theme === 'system' ? deviceScheme : theme) === 'dark';
  const language =
    chosenLanguage === 'system' ? resolveLanguage(deviceLocale.languageTag) : chosenLanguage;

  useLayoutEffect(() => setSystemTheme(theme), [setSystemTheme, theme]);

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  return (
    <IsDarkContext value={isDark}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </IsDarkContext>
  );
}
