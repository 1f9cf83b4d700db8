import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAccountError } from '../../i18n/formatAccountError';
import { useStackNavigation } from '../../routes';
import type { ApiError } from '../../services/apiClient';
import { useServices } from '../../services/services';
import { useAppStores } from '../../state/useAppStores';
import { ListRow } from '../../ui/ListRow';
import { useShowToast } from '../../ui/Toast';

export function DeleteDataRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { dialogs } = useServices();
  const { account, session } = useAppStores();
  const showToast = useShowToast();
  const [isDeleting, setIsDeleting] = useState(false);
  const title = t('account.deleteData.title');
  const cancelButton = { id: 'cancel', label: t('common.cancel'), style: 'cancel' } as const;
  const deleteButton = { id: 'delete', label: t('common.delete'), style: 'destructive' } as const;

  async function deleteOnDevice(): Promise<void> {
    await account.deleteDeviceData();
    showToast({ message: t('account.deleteData.doneOnDevice') });
  }

  async function deleteWhileSignedOut(): Promise<void> {
    const choice = await dialogs.showDialog({
      title,
      message: t('account.deleteData.signedOutMessage'),
      buttons: [cancelButton, { id: 'signIn', label: t('account.signIn') }, deleteButton],
    });
    if (choice === 'signIn') navigation.navigate('Account');
    if (choice === 'delete') await deleteOnDevice();
  }

  async function deleteWhileSignedIn(): Promise<void> {
    const choice = await dialogs.showDialog({
      title,
      message: t('account.deleteData.signedInMessage'),
      buttons: [cancelButton, deleteButton],
    });
    if (choice !== 'delete') return;
    setIsDeleting(true);
    const result = await account.deleteAllData().finally(() => setIsDeleting(false));
    if (result.isOk) showToast({ message: t('account.deleteData.done') });
    else await offerDeviceDeletion(result.error);
  }

  async function offerDeviceDeletion(error: ApiError): Promise<void> {
    const choice = await dialogs.showDialog({
      title: t('account.deleteData.serverFailedTitle'),
      message: t('account.deleteData.serverFailedMessage', { cause: formatAccountError(t, error) }),
      buttons: [cancelButton, { ...deleteButton, label: t('account.deleteData.deviceOnly') }],
    });
    if (choice === 'delete') await deleteOnDevice();
  }

  async function deleteData(): Promise<void> {
    try {
      await (session.isSignedIn() ? deleteWhileSignedIn() : deleteWhileSignedOut());
    } catch {
      showToast({ message: formatAccountError(t, 'storageFailed'), isError: true });
    }
  }

  return (
    <ListRow
      icon="trash"
      title={isDeleting ? t('account.deleteData.inProgress') : title}
      accessory={null}
      isDestructive
      isDisabled={isDeleting}
      onPress={() => void deleteData()}
    />
  );
}
