import { use, useEffect, useState, type ReactElement } from 'react';
import { useServices } from '../../services/services';
import { ColorSchemeContext } from '../../ui/theme';
import { RADIUS, TOUCH_TARGET } from '../../ui/tokens';

/** Renders nothing on a device without Sign in with Apple. */
export function AppleSignInButton({ onPress }: { onPress(): void }): ReactElement | null {
  const { appleSignIn } = useServices();
  const isDarkTheme = use(ColorSchemeContext) === 'dark';
  const [isAvailable, setIsAvailable] = useState(false);

  useEffect(() => {
    void appleSignIn.isAvailable().then(setIsAvailable);
  }, [appleSignIn]);

  if (!isAvailable) return null;
  return (
    <appleSignIn.Button
      isDarkTheme={isDarkTheme}
      height={TOUCH_TARGET.button}
      cornerRadius={RADIUS.control}
      onPress={onPress}
    />
  );
}
