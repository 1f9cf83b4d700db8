import { Router } from 'express';
import type { AppContext } from '../appContext';
import { getSession, requireSession } from '../auth/sessions';
import { logAccountEvent } from './accountEvents';
import { deleteAccount } from './deleteAccount';
import { deleteUserData } from './deleteUserData';

export function createAccountRouter(context: AppContext): Router {
  const { database, clock, logger } = context;
  const router = Router();

  router.delete('/account/data', requireSession(context), async (_request, response) => {
    const { userId } = getSession(response);
    const deletion = await deleteUserData(database, userId, clock.getNowMs());
    logAccountEvent(logger, { type: 'dataDeleted', userId, dataDeletedAt: deletion.dataDeletedAt });
    response.json(deletion);
  });

  router.delete('/account', requireSession(context), async (_request, response) => {
    await deleteAccount(context, getSession(response).userId);
    response.sendStatus(204);
  });

  return router;
}
