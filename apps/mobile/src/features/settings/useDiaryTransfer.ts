import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/services';
import {
  importDiaryFile,
  MAX_IMPORT_MEGABYTES,
  type ImportOutcome,
} from '../../state/transfer/importDiaryFile';
import { shareDiaryExport, type ExportFormat } from '../../state/transfer/shareDiaryExport';
import { useAppStores } from '../../state/useAppStores';
import { useShowToast } from '../../ui/Toast';

export type TransferAction = ExportFormat | 'import';

interface DiaryTransfer {
  runningAction: TransferAction | null;
  runAction(action: TransferAction): Promise<void>;
}

export function useDiaryTransfer(): DiaryTransfer {
  const { t } = useTranslation();
  const services = useServices();
  const { diary } = useAppStores();
  const showToast = useShowToast();
  const [runningAction, setRunningAction] = useState<TransferAction | null>(null);

  function showImportOutcome(outcome: ImportOutcome): void {
    if (outcome.status === 'imported') {
      const hasChanges = outcome.changedRecordCount > 0;
      showToast({ message: t(hasChanges ? 'data.imported' : 'data.alreadyImported') });
      return;
    }
    void services.dialogs.showDialog({
      title: t('data.importFailed'),
      message:
        outcome.status === 'invalidRecord'
          ? t('data.importErrors.invalidRecord', { recordNumber: outcome.recordNumber })
          : t(`data.importErrors.${outcome.status}`, { maxMegabytes: MAX_IMPORT_MEGABYTES }),
      buttons: [{ id: 'ok', label: t('common.ok') }],
    });
  }

  async function importPickedFile(): Promise<void> {
    const file = await services.documents.pickFile();
    if (file) showImportOutcome(await importDiaryFile(diary, file));
  }

  function describeFailure(action: TransferAction): string {
    if (diary.status.getState().loadState === 'failed') return t('common.unreadableDiary.title');
    return t(action === 'import' ? 'data.importErrors.readFailed' : 'data.exportFailed');
  }

  async function runAction(action: TransferAction): Promise<void> {
    setRunningAction(action);
    // Serializing a long diary blocks the JavaScript thread, so the spinner is rendered first.
    await new Promise(requestAnimationFrame);
    try {
      if (action === 'import') await importPickedFile();
      else await shareDiaryExport(diary, services, action);
    } catch {
      showToast({ message: describeFailure(action), isError: true });
    }
    setRunningAction(null);
  }

  return { runningAction, runAction };
}
