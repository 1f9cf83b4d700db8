import cors from 'cors';
import path from 'node:path';
import { createSmtpMailer } from '../src/auth/createSmtpMailer';
import type { Mailer } from '../src/auth/mailer';
import { exitWithError } from '../src/exitWithError';
import { createLogger } from '../src/logging';
import { runServer } from '../src/runServer';
import { parseMailSettings, parseSettings } from '../src/settings';
import { systemClock } from '../src/time';
import { FakeReceiptValidator } from './FakeReceiptValidator';

const DEFAULT_SESSION_SECRET = 'development-secret-not-for-production';
const DEFAULT_SQLITE_PATH = path.join(__dirname, '../../../output/dev.sqlite');

const consoleMailer: Mailer = {
  async sendCode({ email, purpose, code }) {
    console.log(`${purpose === 'signIn' ? 'Sign-in' : 'Deletion'} code for ${email}: ${code}`);
  },
};

async function main(): Promise<void> {
  const settings = parseSettings({
    ...process.env,
    SESSION_SECRET: process.env.SESSION_SECRET || DEFAULT_SESSION_SECRET,
    SQLITE_PATH: process.env.SQLITE_PATH || DEFAULT_SQLITE_PATH,
  });
  const mailer = process.env.SMTP_URL
    ? createSmtpMailer(parseMailSettings(process.env))
    : consoleMailer;
  const receiptValidator = new FakeReceiptValidator(systemClock);
  const receiptValidators = { ios: receiptValidator, android: receiptValidator };
  // The browser preview is served from another origin.
  await runServer({ settings, logger: createLogger(), mailer, receiptValidators }, [cors()]);
}

main().catch(exitWithError);
