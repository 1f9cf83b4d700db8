import { useEffect, useState } from 'react';
import { Keyboard, type KeyboardEvent } from 'react-native';

/**
 * Returns the keyboard's top edge in window coordinates, or undefined while it is hidden.
 * KeyboardAvoidingView misses a keyboard that is open at mount, and keeps a stale offset when an
 * iOS sheet receives its size after `autoFocus` has opened the keyboard.
 */
export function useKeyboardTop(): number | undefined {
  const [keyboardTop, setKeyboardTop] = useState(() =>
    Keyboard.isVisible() ? Keyboard.metrics()?.screenY : undefined,
  );

  useEffect(() => {
    const handleShow = (event: KeyboardEvent): void => setKeyboardTop(event.endCoordinates.screenY);
    const handleHide = (): void => setKeyboardTop(undefined);
    // Only iOS emits the `Will` events.
    const subscriptions = [
      Keyboard.addListener('keyboardWillChangeFrame', Keyboard.scheduleLayoutAnimation),
      Keyboard.addListener('keyboardWillShow', handleShow),
      Keyboard.addListener('keyboardDidShow', handleShow),
      Keyboard.addListener('keyboardWillHide', handleHide),
      Keyboard.addListener('keyboardDidHide', handleHide),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return keyboardTop;
}
