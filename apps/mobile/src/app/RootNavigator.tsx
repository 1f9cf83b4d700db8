import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { use, useMemo, type ReactElement } from 'react';
import { useReminderSchedule } from '../features/medications/useReminderSchedule';
import { ColorSchemeContext } from '../ui/theme';
import { COLORS, type ColorScheme } from '../ui/tokens';
import { StackNavigator } from './StackNavigator';
import { useStorageErrorToasts } from './useStorageErrorToasts';

function createNavigationTheme(scheme: ColorScheme): Theme {
  const { primary, background, text, divider, high } = COLORS[scheme];
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { primary, background, text, card: background, border: divider, notification: high },
  };
}

export function RootNavigator(): ReactElement {
  const scheme = use(ColorSchemeContext);
  const theme = useMemo(() => createNavigationTheme(scheme), [scheme]);
  useStorageErrorToasts();
  useReminderSchedule();
  return (
    <NavigationContainer theme={theme}>
      <StackNavigator />
    </NavigationContainer>
  );
}
