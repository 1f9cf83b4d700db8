import type { SessionResponse } from '@gout/protocol';
import type { Request, RequestHandler, Response } from 'express';
import { randomUUID } from 'node:crypto';
import type { AppContext } from '../appContext';
import type { Tables } from '../database/schema';
import { DAY_MS } from '../time';
import { createTokenError, signToken, verifyBearerToken } from './tokens';
import type { User } from './users';

const SESSION_LIFETIME_MS = 180 * DAY_MS;
/** Limits renewal to one database write per session and day. */
const RENEWAL_INTERVAL_MS = DAY_MS;

type Session = Tables['sessions'];

/** The expiry is stored in the database, not in the token, so it can be renewed and revoked. */
export async function createSession(context: AppContext, user: User): Promise<SessionResponse> {
  const id = randomUUID();
  const expiresAt = context.clock.getNowMs() + SESSION_LIFETIME_MS;
  await context.database
    .insertInto('sessions')
    .values({ id, userId: user.id, expiresAt })
    .execute();
  const token = await signToken(context, 'session', id);
  return { token, userId: user.id, dataDeletedAt: user.dataDeletedAt };
}

export async function authenticateRequest(context: AppContext, request: Request): Promise<Session> {
  const { database, clock } = context;
  const sessionId = await verifyBearerToken(context, 'session', request);
  const session = await database
    .selectFrom('sessions')
    .selectAll()
    .where('id', '=', sessionId)
    .where('expiresAt', '>', clock.getNowMs())
    .executeTakeFirstOrThrow(() => createTokenError('session'));

  const expiresAt = clock.getNowMs() + SESSION_LIFETIME_MS;
  if (expiresAt - session.expiresAt >= RENEWAL_INTERVAL_MS) {
    await database.updateTable('sessions').set({ expiresAt }).where('id', '=', sessionId).execute();
  }
  return session;
}

/** Returns middleware after which `getSession` is available. */
export function requireSession(context: AppContext): RequestHandler {
  return async (request, response, next) => {
    response.locals.session = await authenticateRequest(context, request);
    next();
  };
}

export function getSession(response: Response): Session {
  return response.locals.session;
}
