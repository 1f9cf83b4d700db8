import type { RequestHandler } from 'express';
import type { AppContext } from './appContext';
import { AppleSignInClient } from './auth/AppleSignInClient';
import { openDatabase } from './database/openDatabase';
import { createModelRecognizer } from './scan/createModelRecognizer';
import { startServer } from './startServer';
import { systemClock } from './time';

type EntryContext = Pick<AppContext, 'settings' | 'logger' | 'mailer' | 'receiptValidators'>;

/** Serves requests until the process receives SIGINT or SIGTERM. */
export async function runServer(
  entryContext: EntryContext,
  middleware?: RequestHandler[],
): Promise<void> {
  const { settings, logger } = entryContext;
  const context: AppContext = {
    ...entryContext,
    clock: systemClock,
    database: await openDatabase(settings, logger),
    appleSignInClient:
      settings.appleSignIn && new AppleSignInClient(settings.appleSignIn, systemClock),
    recognizer: await createModelRecognizer({ modelPath: settings.modelPath }),
  };
  const server = await startServer(context, middleware);
  // The listeners stay registered because npm forwards a second copy of a terminal's signal.
  const signalPromise = new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  logger.info({ port: server.port }, 'Server listening');

  logger.info({ signal: await signalPromise }, 'Server stopping');
  await server.stopServer();
}
