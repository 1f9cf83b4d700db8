import type { Logger } from 'pino';
import type { AppleSignInClient } from './auth/AppleSignInClient';
import type { Mailer } from './auth/mailer';
import type { Database } from './database/schema';
import type { ReceiptValidators } from './entitlements/receiptValidator';
import type { Recognizer } from './scan/recognizer';
import type { Settings } from './settings';
import type { Clock } from './time';

/** The dependencies that an entry point passes to the app. */
export interface AppContext {
  settings: Settings;
  database: Database;
  logger: Logger;
  clock: Clock;
  mailer: Mailer;
  appleSignInClient: AppleSignInClient | undefined;
  receiptValidators: ReceiptValidators;
  recognizer: Recognizer;
}
