import { appleRequestSchema, codeRequestSchema, verifyRequestSchema } from '@gout/protocol';
import { Router } from 'express';
import type { AppContext } from '../appContext';
import { HttpError } from '../httpError';
import { createRateLimiter, parseJsonBody } from '../requestLimits';
import { HOUR_MS, MINUTE_MS } from '../time';
import { redeemEmailCode, sendEmailCode } from './emailCodes';
import { createSession, getSession, requireSession } from './sessions';
import { findOrCreateUser, formatIdentity } from './users';

export function createAuthRouter(context: AppContext): Router {
  const { database, appleSignInClient } = context;
  const limitSends = createRateLimiter({ limit: 300, windowMs: HOUR_MS });
  const limitSignIns = createRateLimiter({ limit: 600, windowMs: MINUTE_MS });
  const router = Router();

  router.post('/auth/code', limitSends, parseJsonBody, async (request, response) => {
    const { email, language } = codeRequestSchema.parse(request.body);
    await sendEmailCode(context, { email, language, purpose: 'signIn', ip: request.ip });
    response.sendStatus(204);
  });

  router.post('/auth/verify', limitSignIns, parseJsonBody, async (request, response) => {
    const { email, code } = verifyRequestSchema.parse(request.body);
    await redeemEmailCode(context, { email, code, purpose: 'signIn', ip: request.ip });
    const user = await findOrCreateUser(context, formatIdentity('email', email));
    response.json(await createSession(context, user));
  });

  router.post('/auth/apple', limitSignIns, parseJsonBody, async (request, response) => {
    const appleRequest = appleRequestSchema.parse(request.body);
    if (appleSignInClient === undefined) {
      throw new HttpError('upstreamError', 'Apple sign-in is not configured on this server');
    }
    const { subject, refreshToken } = await appleSignInClient.authenticateUser(appleRequest);
    const user = await findOrCreateUser(context, formatIdentity('apple', subject));
    await database
      .updateTable('users')
      .set({ appleRefreshToken: refreshToken })
      .where('id', '=', user.id)
      .execute();
    response.json(await createSession(context, user));
  });

  router.delete('/auth/session', requireSession(context), async (_request, response) => {
    await database.deleteFrom('sessions').where('id', '=', getSession(response).id).execute();
    response.sendStatus(204);
  });

  return router;
}
