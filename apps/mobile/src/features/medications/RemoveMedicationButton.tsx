import { getMedicationSchedule, type Medication } from '@gout/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStores } from '../../state/useAppStores';
import { useDiaryLoadState, useDiaryView } from '../../state/useDiary';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { useShowToast } from '../../ui/Toast';

interface RemoveMedicationButtonProps {
  medication: Medication;
  onRemoved(): void;
}

/** Day logs resolve names and doses through `medication`, so a referenced one can only be stopped. */
export function RemoveMedicationButton({
  medication,
  onRemoved,
}: RemoveMedicationButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { diary } = useAppStores();
  const showToast = useShowToast();
  const loadState = useDiaryLoadState();
  const isReferenced = useDiaryView((view) =>
    view.listDayLogs().some(({ meds }) => meds.includes(medication.id)),
  );

  function removeMedication(): void {
    if (!diary.deleteEntity('medication', medication.id)) return;
    showToast({
      message: t('medications.removed'),
      onUndo: () => diary.saveEntity('medication', medication),
    });
    onRemoved();
  }

  if (loadState !== 'loaded') return null;
  if (isReferenced) {
    const isStopped = getMedicationSchedule(medication.doseHistory) === 'stopped';
    return isStopped ? null : <Text variant="secondary">{t('medications.keptForHistory')}</Text>;
  }
  return (
    <Button
      variant="destructive"
      icon="trash"
      label={t('medications.remove')}
      onPress={removeMedication}
    />
  );
}
