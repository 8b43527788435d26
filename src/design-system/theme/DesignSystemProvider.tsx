import type { ReactElement, ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { RootSiblingParent } from 'react-native-root-siblings';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeProvider } from 'styled-components/native';
import { SheetProvider } from '../surfaces/SheetProvider';
import { THEMES, type ColorScheme } from './themes';

interface DesignSystemProviderProps {
  colorScheme: ColorScheme;
  children: ReactNode;
}

/** Sheets render at this level, so every context that their content reads must be above it. */
export function DesignSystemProvider({
  colorScheme,
  children,
}: DesignSystemProviderProps): ReactElement {
  const theme = THEMES[colorScheme];

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeProvider theme={theme}>
            <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
            <RootSiblingParent>
              <SheetProvider>{children}</SheetProvider>
            </RootSiblingParent>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
