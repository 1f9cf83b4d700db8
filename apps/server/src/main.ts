import { createSmtpMailer } from './auth/createSmtpMailer';
import { AppStoreReceiptValidator } from './entitlements/AppStoreReceiptValidator';
import { GooglePlayReceiptValidator } from './entitlements/GooglePlayReceiptValidator';
import { exitWithError } from './exitWithError';
import { createLogger } from './logging';
import { runServer } from './runServer';
import { parseMailSettings, parseSettings } from './settings';

async function main(): Promise<void> {
  const settings = parseSettings(process.env);
  const mailSettings = parseMailSettings(process.env);
  const { appleSignIn, appStore, googlePlay, contactEmail } = settings;
  const logger = createLogger();

  if (!appleSignIn) logger.warn('APPLE_SIGN_IN_* is not set: Apple sign-in is disabled');
  if (!appStore) logger.warn('APP_STORE_* is not set: App Store purchases are disabled');
  if (!googlePlay) logger.warn('GOOGLE_PLAY_* is not set: Google Play purchases are disabled');
  if (!contactEmail) logger.warn('CONTACT_EMAIL is not set: the web pages name no contact');
  if (!mailSettings.senderAddress) {
    logger.warn('MAIL_FROM is not set: the mail server may reject the default sender');
  }

  await runServer({
    settings,
    logger,
    mailer: createSmtpMailer(mailSettings),
    receiptValidators: {
      ios: appStore && new AppStoreReceiptValidator(appStore),
      android: googlePlay && new GooglePlayReceiptValidator(googlePlay),
    },
  });
}

main().catch(exitWithError);
