import type { ParsedAmount } from '@gout/domain';
import type { TFunction } from 'i18next';

export function formatAmountError(t: TFunction, amount: ParsedAmount | null): string | undefined {
  if (amount === null || amount.isValid) return undefined;
  return t(`common.amountErrors.${amount.reason}`, { max: amount.max });
}
