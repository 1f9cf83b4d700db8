import type { AppleRequest } from '@gout/protocol';
import type { ComponentType } from 'react';

export interface AppleButtonProps {
  isDarkTheme: boolean;
  height: number;
  cornerRadius: number;
  onPress(): void;
}

export interface AppleSignIn {
  isAvailable(): Promise<boolean>;
  /** Resolves with null if the user cancels. */
  requestCredential(): Promise<AppleRequest | null>;
  /** The system's button, which the App Store guidelines require. */
  Button: ComponentType<AppleButtonProps>;
}
