import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStores } from '../state/useAppStores';
import { useShowToast } from '../ui/Toast';

/** Tells the user about each failed write, whichever screen caused it. */
export function useStorageErrorToasts(): void {
  const { t } = useTranslation();
  const { diary, keyValueWriteFailure } = useAppStores();
  const showToast = useShowToast();

  useEffect(() => {
    const showWriteError = (): void =>
      showToast({ message: t('common.writeFailed'), isError: true });
    const subscriptions = [
      keyValueWriteFailure.subscribe(showWriteError),
      diary.status.subscribe((status, previousStatus) => {
        if (status.writeFailure === previousStatus.writeFailure) return;
        if (status.loadState === 'failed') {
          showToast({ message: t('common.unreadableDiary.title'), isError: true });
        } else {
          showWriteError();
        }
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [diary, keyValueWriteFailure, showToast, t]);
}
