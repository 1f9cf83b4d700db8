import { useTranslation } from 'react-i18next';
import { useAppStores } from '../../state/useAppStores';
import { useShowToast } from '../../ui/Toast';

/** The returned function offers Undo and returns whether the result was deleted. */
export function useDeleteLabResult(): (labResultId: string) => boolean {
  const { t } = useTranslation();
  const { diary } = useAppStores();
  const showToast = useShowToast();

  return (labResultId) => {
    const labResult = diary.view.listLabResults().find(({ id }) => id === labResultId);
    if (labResult === undefined || !diary.deleteEntity('labResult', labResultId)) return false;
    showToast({
      message: t('labs.deleted'),
      onUndo: () => diary.saveEntity('labResult', labResult),
    });
    return true;
  };
}
