import { StatusBar } from 'expo-status-bar';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { useServices } from '../services/services';
import { useSetting } from '../state/useAppStores';
import { ColorSchemeContext } from '../ui/theme';

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { device } = useServices();
  const theme = useSetting('theme');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;

  useEffect(() => device.setColorScheme(theme), [device, theme]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ColorSchemeContext>
  );
}
