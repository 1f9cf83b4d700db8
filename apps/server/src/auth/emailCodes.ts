import type { Language } from '@gout/domain';
import { SIGN_IN_CODE_LENGTH } from '@gout/protocol';
import { ipKeyGenerator } from 'express-rate-limit';
import { randomInt } from 'node:crypto';
import type { AppContext } from '../appContext';
import { consumeQuota, releaseQuotas, type Quota } from '../database/quotas';
import { HttpError } from '../httpError';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';
import { computeHmac } from './computeHmac';
import type { CodePurpose } from './mailer';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_ATTEMPTS_PER_CODE = 5;
const ADDRESS_LIMITS = {
  sends: { perAddressAndIp: 10, perAddress: 30, windowMs: HOUR_MS },
  failures: { perAddressAndIp: 10, perAddress: 100, windowMs: DAY_MS },
};

interface CodeRequest {
  email: string;
  purpose: CodePurpose;
  ip: string | undefined;
}

/** Replaces the previous code. It never reads the accounts, so it cannot reveal whether one exists. */
export async function sendEmailCode(
  context: AppContext,
  request: CodeRequest & { language: Language },
): Promise<void> {
  const { database, clock, mailer } = context;
  const { email, language, purpose } = request;
  const quotas = await consumeAddressQuotas(context, 'sends', request);
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const { id, codeHash } = hashCode(context, request, code);
  const values = { codeHash, attemptCount: 0, expiresAt: clock.getNowMs() + CODE_LIFETIME_MS };
  await database
    .insertInto('emailCodes')
    .values({ id, ...values })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(values))
    .execute();

  try {
    await mailer.sendCode({ email, language, purpose, code });
  } catch (cause) {
    await releaseQuotas(database, quotas);
    throw new HttpError('upstreamError', 'The mail server did not accept the message', { cause });
  }
}

/** Deletes the code if it is valid, and throws otherwise. */
export async function redeemEmailCode(
  context: AppContext,
  request: CodeRequest & { code: string },
): Promise<void> {
  const { database, clock } = context;
  const { id, codeHash } = hashCode(context, request, request.code);

  // An attempt is counted before the comparison, so parallel attempts cannot exceed a limit.
  const quotas = await consumeAddressQuotas(context, 'failures', request);
  await database
    .updateTable('emailCodes')
    .set((builder) => ({ attemptCount: builder('attemptCount', '+', 1) }))
    .where('id', '=', id)
    .where('attemptCount', '<', MAX_ATTEMPTS_PER_CODE)
    .where('expiresAt', '>', clock.getNowMs())
    .returning('id')
    .executeTakeFirstOrThrow(() => createCodeError());
  await database
    .deleteFrom('emailCodes')
    .where('id', '=', id)
    .where('codeHash', '=', codeHash)
    .returning('id')
    .executeTakeFirstOrThrow(() => createCodeError());
  await releaseQuotas(database, quotas);
}

function createCodeError(): HttpError {
  return new HttpError('invalidCredentials', 'code: is wrong, used or expired');
}

function hashCode(
  { settings }: AppContext,
  { purpose, email }: CodeRequest,
  code: string,
): { id: string; codeHash: string } {
  return {
    id: computeHmac(settings.sessionSecret, purpose, email),
    codeHash: computeHmac(settings.sessionSecret, purpose, email, code),
  };
}

async function consumeAddressQuotas(
  { database, settings, clock }: AppContext,
  kind: keyof typeof ADDRESS_LIMITS,
  { email, ip = '' }: CodeRequest,
): Promise<Quota[]> {
  const { perAddressAndIp, perAddress, windowMs } = ADDRESS_LIMITS[kind];
  const secret = settings.sessionSecret;
  // The per-IP quota comes first, so one IP address cannot exhaust the quota of an e-mail address.
  const quotas = [
    { key: computeHmac(secret, kind, email, ipKeyGenerator(ip)), limit: perAddressAndIp, windowMs },
    { key: computeHmac(secret, kind, email), limit: perAddress, windowMs },
  ];
  for (const quota of quotas) {
    const isAllowed = await consumeQuota(database, quota, clock.getNowMs());
    if (!isAllowed) {
      throw new HttpError(
        'rateLimited',
        `email: the limit of ${quota.limit} code ${kind} per ${windowMs} ms is reached`,
      );
    }
  }
  return quotas;
}
