import { jwtVerify, SignJWT } from 'jose';
import { createHash, generateKeyPairSync, randomUUID } from 'node:crypto';
import { LoopbackService } from './LoopbackService';

const ISSUER = 'https://appleid.apple.com';

/** Implements the keys, token and revoke endpoints of the Sign in with Apple REST API. */
export class FakeAppleIdService extends LoopbackService {
  private readonly appleKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
  private readonly developerKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  private readonly identityTokenByCode = new Map();
  readonly revokedTokens = [];
  keyRequestCount = 0;
  readonly settings = {
    bundleId: 'com.example.gout',
    teamId: 'TEAM123456',
    keyId: 'KEY1234567',
    privateKey: this.developerKeys.privateKey,
  };

  constructor() {
    super();
    this.app.get('/auth/keys', (_request, response) => {
      this.keyRequestCount += 1;
      const key = this.appleKeys.publicKey.export({ format: 'jwk' });
      response.json({ keys: [{ ...key, kid: 'apple-key', use: 'sig', alg: 'RS256' }] });
    });
    this.app.use(async ({ body }, response, next) => {
      const claims = {
        issuer: this.settings.teamId,
        subject: body.client_id,
        audience: ISSUER,
        requiredClaims: ['iat', 'exp'],
      };
      await jwtVerify(body.client_secret, this.developerKeys.publicKey, claims).then(
        () => next(),
        () => response.status(400).json({ error: 'invalid_client' }),
      );
    });
    this.app.post('/auth/token', ({ body }, response) => {
      const identityToken = this.identityTokenByCode.get(body.code);
      if (body.grant_type !== 'authorization_code' || !this.identityTokenByCode.delete(body.code)) {
        return response.status(400).json({ error: 'invalid_grant' });
      }
      response.json({
        access_token: randomUUID(),
        token_type: 'Bearer',
        expires_in: 3600,
        refresh_token: `refresh-${body.code}`,
        id_token: identityToken,
      });
    });
    this.app.post('/auth/revoke', ({ body }, response) => {
      this.revokedTokens.push(body.token);
      response.end();
    });
  }

  /** Returns the body that the app posts after the user has authorized it. */
  async authorizeUser(claims = {}, signingKey = this.appleKeys.privateKey) {
    const nonce = randomUUID();
    const authorizationCode = randomUUID();
    const identityToken = await new SignJWT({
      iss: ISSUER,
      aud: this.settings.bundleId,
      sub: randomUUID(),
      exp: Math.floor(Date.now() / 1000) + 600,
      nonce: createHash('sha256').update(nonce).digest('hex'),
      ...claims,
    })
      .setProtectedHeader({ alg: 'RS256', kid: 'apple-key' })
      .sign(signingKey);
    this.identityTokenByCode.set(authorizationCode, identityToken);
    return { identityToken, authorizationCode, nonce };
  }
}
