import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAccountError, type AccountError } from '../../i18n/formatAccountError';

/** Resolves with its error, or with null if there is none to display. */
type Action = () => Promise<AccountError | null>;

interface AccountAction {
  isBusy: boolean;
  errorMessage: string | undefined;
  runAction(action: Action): Promise<void>;
}

/** Runs one action at a time. Requests return their errors, so a rejection is a storage failure. */
export function useAccountAction(): AccountAction {
  const { t } = useTranslation();
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<AccountError | null>(null);

  async function runAction(action: Action): Promise<void> {
    if (isBusy) return;
    setIsBusy(true);
    setError(null);
    setError(await action().catch(() => 'storageFailed' as const));
    setIsBusy(false);
  }

  return { isBusy, errorMessage: error ? formatAccountError(t, error) : undefined, runAction };
}
