import type { AppleRequest } from '@gout/protocol';
import type { ReactElement } from 'react';
import type { AppleButtonProps, AppleSignIn } from '../src/services/appleSignIn';
import { Button } from '../src/ui/Button';

/** On a phone, iOS supplies and translates this text. */
const SYSTEM_LABEL = 'Sign in with Apple';

function FakeAppleButton({ onPress }: AppleButtonProps): ReactElement {
  return <Button variant="secondary" label={SYSTEM_LABEL} onPress={onPress} />;
}

export class FakeAppleSignIn implements AppleSignIn {
  isSupported = false;
  /** Null simulates a user who cancels. */
  nextCredential: AppleRequest | null = null;
  readonly Button = FakeAppleButton;

  async isAvailable(): Promise<boolean> {
    return this.isSupported;
  }

  async requestCredential(): Promise<AppleRequest | null> {
    return this.nextCredential;
  }
}
