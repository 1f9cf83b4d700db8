import type { AppleRequest } from '@gout/protocol';
import {
  createRemoteJWKSet,
  decodeJwt,
  errors,
  jwtVerify,
  SignJWT,
  type JWTVerifyGetKey,
} from 'jose';
import { createHash } from 'node:crypto';
import { z } from 'zod';
import { HttpError } from '../httpError';
import type { AppleSignInSettings } from '../settings';
import { MINUTE_MS, UPSTREAM_TIMEOUT_MS, type Clock } from '../time';

const APPLE_ISSUER = 'https://appleid.apple.com';
const CLIENT_SECRET_LIFETIME_MS = 5 * MINUTE_MS;

/** Any other error of `jwtVerify` is a failure to download Apple's keys. */
const TOKEN_ERROR_CLASSES = [
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSMultipleMatchingKeys,
  errors.JWKSNoMatchingKey,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid,
];

const tokenResponseSchema = z.object({ refresh_token: z.string(), id_token: z.string() });
const errorResponseSchema = z.object({ error: z.string() });

interface AppleIdentity {
  subject: string;
  refreshToken: string;
}

export class AppleSignInClient {
  private readonly getPublicKey: JWTVerifyGetKey;

  constructor(
    private readonly settings: AppleSignInSettings,
    private readonly clock: Clock,
    private readonly baseUrl = APPLE_ISSUER,
  ) {
    this.getPublicKey = createRemoteJWKSet(new URL('/auth/keys', baseUrl));
  }

  /** The authorization code is single-use, so a captured request cannot be replayed. */
  async authenticateUser(request: AppleRequest): Promise<AppleIdentity> {
    try {
      const subject = await this.verifyIdentityToken(request);
      const response = await this.postForm('/auth/token', {
        grant_type: 'authorization_code',
        code: request.authorizationCode,
      });
      const tokens = tokenResponseSchema.parse(await response.json());
      if (decodeJwt(tokens.id_token).sub !== subject) {
        throw new HttpError('invalidCredentials', 'authorizationCode: belongs to another user');
      }
      return { subject, refreshToken: tokens.refresh_token };
    } catch (cause) {
      if (cause instanceof HttpError) throw cause;
      if (TOKEN_ERROR_CLASSES.some((errorClass) => cause instanceof errorClass)) {
        throw new HttpError('invalidCredentials', 'identityToken: failed verification', { cause });
      }
      throw new HttpError('upstreamError', 'The request to Apple failed', { cause });
    }
  }

  async revokeToken(refreshToken: string): Promise<void> {
    await this.postForm('/auth/revoke', { token: refreshToken, token_type_hint: 'refresh_token' });
  }

  private async verifyIdentityToken({ identityToken, nonce }: AppleRequest): Promise<string> {
    const { payload } = await jwtVerify<{ sub: string }>(identityToken, this.getPublicKey, {
      algorithms: ['RS256'],
      issuer: APPLE_ISSUER,
      audience: this.settings.bundleId,
      requiredClaims: ['sub', 'exp'],
      currentDate: new Date(this.clock.getNowMs()),
    });
    if (payload.nonce !== createHash('sha256').update(nonce).digest('hex')) {
      throw new HttpError('invalidCredentials', 'nonce: does not match identityToken');
    }
    return payload.sub;
  }

  private async postForm(path: string, fields: Record<string, string>): Promise<Response> {
    const response = await fetch(`${this.baseUrl}${path}`, {
      method: 'POST',
      body: new URLSearchParams({
        client_id: this.settings.bundleId,
        client_secret: await this.signClientSecret(),
        ...fields,
      }),
      signal: AbortSignal.timeout(UPSTREAM_TIMEOUT_MS),
    });
    if (response.ok) return response;
    const reason =
      response.status === 400
        ? errorResponseSchema.parse(await response.json()).error
        : `status ${response.status}`;
    if (reason === 'invalid_grant') {
      throw new HttpError('invalidCredentials', 'authorizationCode: is wrong, used or expired');
    }
    throw new HttpError('upstreamError', `Apple answered ${path} with ${reason}`);
  }

  private signClientSecret(): Promise<string> {
    const { teamId, bundleId, keyId, privateKey } = this.settings;
    const nowMs = this.clock.getNowMs();
    return new SignJWT({ iss: teamId, sub: bundleId, aud: APPLE_ISSUER })
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuedAt(new Date(nowMs))
      .setExpirationTime(new Date(nowMs + CLIENT_SECRET_LIFETIME_MS))
      .sign(privateKey);
  }
}
