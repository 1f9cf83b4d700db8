import type { AppleRequest } from '@gout/protocol';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  isAvailableAsync,
  signInAsync,
} from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import type { AppleButtonProps, AppleSignIn } from '../services/appleSignIn';

async function requestCredential(): Promise<AppleRequest | null> {
  const nonce = randomUUID();
  const nonceDigest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce);
  try {
    // No scope is requested: the server identifies the user by the token's subject alone.
    const { identityToken, authorizationCode } = await signInAsync({ nonce: nonceDigest });
    if (identityToken === null || authorizationCode === null) {
      throw new Error('the Apple credential has no identityToken or authorizationCode');
    }
    return { identityToken, authorizationCode, nonce };
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

function AppleButton({
  isDarkTheme,
  height,
  cornerRadius,
  onPress,
}: AppleButtonProps): ReactElement {
  const { BLACK, WHITE } = AppleAuthenticationButtonStyle;
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={isDarkTheme ? WHITE : BLACK}
      cornerRadius={cornerRadius}
      style={{ height }}
      onPress={onPress}
    />
  );
}

export const nativeAppleSignIn: AppleSignIn = {
  isAvailable: isAvailableAsync,
  requestCredential,
  Button: AppleButton,
};
