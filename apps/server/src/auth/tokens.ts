import type { Request } from 'express';
import { jwtVerify, SignJWT } from 'jose';
import type { AppContext } from '../appContext';
import { HttpError } from '../httpError';

/** The audience keeps one kind of token from being accepted as the other. */
type TokenAudience = 'session' | 'entitlement';

export function signToken(
  { settings }: AppContext,
  audience: TokenAudience,
  subject: string,
  expiresAt?: number,
): Promise<string> {
  const token = new SignJWT({ aud: audience, sub: subject }).setProtectedHeader({ alg: 'HS256' });
  if (expiresAt !== undefined) token.setExpirationTime(new Date(expiresAt));
  return token.sign(Buffer.from(settings.sessionSecret));
}

/** Returns the subject of the request's bearer token. */
export async function verifyBearerToken(
  { settings, clock }: AppContext,
  audience: TokenAudience,
  request: Request,
): Promise<string> {
  const token = request.get('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1] ?? '';
  try {
    const { payload } = await jwtVerify<{ sub: string }>(
      token,
      Buffer.from(settings.sessionSecret),
      {
        audience,
        algorithms: ['HS256'],
        requiredClaims: ['sub'],
        currentDate: new Date(clock.getNowMs()),
      },
    );
    return payload.sub;
  } catch {
    throw createTokenError(audience);
  }
}

export function createTokenError(audience: TokenAudience): HttpError {
  return new HttpError(
    'invalidToken',
    `Authorization: the ${audience} token is missing, expired or revoked`,
  );
}
