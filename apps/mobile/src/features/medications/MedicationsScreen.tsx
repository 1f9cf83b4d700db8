import { getMedicationSchedule, listReminderTimes, type Medication } from '@gout/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/LocaleProvider';
import type { StackScreenProps } from '../../routes';
import { useDiaryView } from '../../state/useDiary';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { formatDose } from './formatDose';
import { PermissionNotice } from './PermissionNotice';

const SCHEDULE_ORDER = ['daily', 'asNeeded', 'stopped'];

export function MedicationsScreen({ navigation }: StackScreenProps<'Medications'>): ReactElement {
  const { t } = useTranslation();
  const { formatter } = useLocale();
  const medications = useDiaryView((view) => view.listMedications());
  const sortedMedications = SCHEDULE_ORDER.flatMap((schedule) =>
    medications.filter(({ doseHistory }) => getMedicationSchedule(doseHistory) === schedule),
  );

  function formatSubtitle({ doseHistory, reminderTime }: Medication): string {
    const doseText = formatDose(t, doseHistory.at(-1));
    if (reminderTime === null) return doseText;
    const time = formatter.formatTime(reminderTime);
    return `${doseText}\n${t('medications.reminder.summary', { time })}`;
  }

  const footer = (
    <Button
      icon="plus"
      label={t('medications.add')}
      onPress={() => navigation.navigate('MedicationEditor', {})}
    />
  );
  return (
    <Screen title={t('medications.title')} footer={footer}>
      {medications.length === 0 ? (
        <EmptyState
          icon="pill"
          title={t('medications.emptyTitle')}
          message={t('medications.emptyMessage')}
        />
      ) : (
        <ListCard>
          {sortedMedications.map((medication) => (
            <ListRow
              key={medication.id}
              title={formatter.formatMedicationName(medication.id, medications)}
              subtitle={formatSubtitle(medication)}
              onPress={() =>
                navigation.navigate('MedicationEditor', { medicationId: medication.id })
              }
            />
          ))}
        </ListCard>
      )}
      {listReminderTimes(medications).length > 0 && <PermissionNotice />}
    </Screen>
  );
}
