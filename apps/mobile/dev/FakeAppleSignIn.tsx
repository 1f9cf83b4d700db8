// PLACEHOLDER
import type { AppleSignIn } from '../src/services/appleSignIn';

export class FakeAppleSignIn implements AppleSignIn {
  isAvailable = async (): Promise<boolean> => false;
  requestCredential = async (): Promise<null> => null;
  Button = (): null => null;
}
