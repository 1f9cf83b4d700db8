import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../services/services';
import { useAppStores } from '../state/useAppStores';
import { useDiaryLoadState } from '../state/useDiary';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

function DiaryGate({ children }: { children: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const { device, dialogs } = useServices();
  const { diaryFiles } = useAppStores();
  const loadState = useDiaryLoadState();
  if (loadState !== 'failed') return children;

  async function startNewDiary(): Promise<void> {
    const choice = await dialogs.showDialog({
      title: t('common.unreadableDiary.startNew'),
      message: t('common.unreadableDiary.startNewMessage'),
      buttons: [
        { id: 'cancel', label: t('common.cancel'), style: 'cancel' },
        { id: 'start', label: t('common.ok') },
      ],
    });
    if (choice === 'start') diaryFiles.switchFile(`diary-${device.createUuid()}.sqlite`);
  }

  return (
    <Screen>
      <EmptyState
        icon="circleAlert"
        title={t('common.unreadableDiary.title')}
        message={t('common.unreadableDiary.message')}
      >
        <Button label={t('common.retry')} onPress={() => diaryFiles.openActiveFile()} />
        <Button
          variant="plain"
          label={t('common.unreadableDiary.startNew')}
          onPress={startNewDiary}
        />
      </EmptyState>
    </Screen>
  );
}

/** A navigator `layout` that replaces a diary screen with an explanation after a failed load. */
export function renderDiaryGate({ children }: { children: ReactElement }): ReactElement {
  return <DiaryGate>{children}</DiaryGate>;
}
