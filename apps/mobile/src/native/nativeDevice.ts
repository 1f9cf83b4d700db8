import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { Appearance, AppState, Linking, Platform } from 'react-native';
import type { Clock, Device } from '../services/device';

export const nativeClock: Clock = {
  getNowMs: () => Date.now(),
  getUtcOffsetMinutes: () => -new Date().getTimezoneOffset(),
};

function playHaptic(kind: 'selection' | 'success'): Promise<void> {
  // Android's view haptics follow the system setting and need no VIBRATE permission.
  if (Platform.OS === 'android') {
    return Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Context_Click);
  }
  if (kind === 'selection') return Haptics.selectionAsync();
  return Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}

export const nativeDevice: Device = {
  getLocales: () =>
    getLocales().map((locale) => ({ ...locale, scriptCode: locale.languageScriptCode })),
  createUuid: randomUUID,
  addForegroundListener(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
  setColorScheme: (scheme) =>
    Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
  playHaptic: (kind) => void playHaptic(kind),
  openUrl: (url) => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
};
