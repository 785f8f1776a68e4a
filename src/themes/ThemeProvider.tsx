import { vars } from 'nativewind';
import {
  createContext,
  useContext,
  useMemo,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StatusBar, useColorScheme, View } from 'react-native';
import {
  createTheme,
  type Accent,
  type Theme,
  type ThemeMode,
} from './palettes';

const ThemeContext = createContext<Theme>(createTheme('light', 'blue'));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Defines the variables behind the color classes. Each root view, such as a modal's, needs one. */
export function ThemeScope({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { colors } = useTheme();
  const variables = useMemo(
    () =>
      vars(
        Object.fromEntries(
          Object.entries(colors).map(([token, color]) => [
            `--color-${token}`,
            color,
          ]),
        ),
      ),
    [colors],
  );
  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  );
}

interface ThemeProviderProps {
  mode: ThemeMode;
  accent: Accent;
  children: ReactNode;
}

export function ThemeProvider({
  mode,
  accent,
  children,
}: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = mode === 'system' ? systemScheme : mode;
  const theme = useMemo(() => createTheme(scheme, accent), [scheme, accent]);
  return (
    <ThemeContext.Provider value={theme}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <ThemeScope>{children}</ThemeScope>
    </ThemeContext.Provider>
  );
}
