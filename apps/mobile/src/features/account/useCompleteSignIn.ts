import type { SessionResponse } from '@gout/protocol';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/services';
import { shareDiaryExport } from '../../state/transfer/shareDiaryExport';
import { useAppStores } from '../../state/useAppStores';

type CompleteSignIn = (response: SessionResponse, email: string | null) => Promise<void>;

/** Starts the session, after a warning if the open diary belongs to another account. */
export function useCompleteSignIn(): CompleteSignIn {
  const { t } = useTranslation();
  const services = useServices();
  const { account, apiClient, diary } = useAppStores();

  async function confirmDiarySwitch(): Promise<boolean> {
    const choice = await services.dialogs.showDialog({
      title: t('account.otherAccount.title'),
      message: t('account.otherAccount.message'),
      buttons: [
        { id: 'cancel', label: t('common.cancel'), style: 'cancel' },
        { id: 'export', label: t('account.otherAccount.export') },
        { id: 'confirm', label: t('account.otherAccount.confirm') },
      ],
    });
    if (choice !== 'export') return choice === 'confirm';
    await shareDiaryExport(diary, services, 'json');
    return confirmDiarySwitch();
  }

  return async (response, email) => {
    const isConfirmed =
      !account.requiresSeparateDiary(response.userId, email) || (await confirmDiarySwitch());
    if (isConfirmed) await account.signIn(response, email);
    else void apiClient.deleteSession(response.token);
  };
}
