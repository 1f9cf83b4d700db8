import type { ErrorCode } from '@gout/protocol';
import type { TFunction } from 'i18next';

const MESSAGE_KEY_BY_ERROR = {
  offline: 'unreachable',
  timeout: 'unreachable',
  cancelled: 'unreachable',
  invalidResponse: 'serverFailed',
  rateLimited: 'rateLimited',
  invalidToken: 'sessionExpired',
  appleFailed: 'appleFailed',
  storageFailed: 'storageFailed',
} as const;

type SpecificError = keyof typeof MESSAGE_KEY_BY_ERROR;
type MessageKey = (typeof MESSAGE_KEY_BY_ERROR)[SpecificError];
export type AccountError = SpecificError | ErrorCode;

export function formatAccountError(t: TFunction, error: AccountError): string {
  const messageKeys: Partial<Record<AccountError, MessageKey>> = MESSAGE_KEY_BY_ERROR;
  return t(`account.errors.${messageKeys[error] ?? 'serverFailed'}`);
}
