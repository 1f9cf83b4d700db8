import { addDays, getDailyDoseMg, type LocalDate } from '@gout/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../i18n/LocaleProvider';
import { useStackNavigation } from '../../routes';
import { useDiaryView } from '../../state/useDiary';
import { Button } from '../../ui/Button';
import { Card, ListCard } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { layout } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { RashNotice } from '../../ui/RashNotice';
import { SPACING } from '../../ui/tokens';
import { getMedicationChoices } from './medicationChoices';
import { toggleId } from './toggleId';
import { useDayLogField } from './useDayLogField';

export function MedicationsCard({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const { formatter } = useLocale();
  const navigation = useStackNavigation();
  const medications = useDiaryView((view) => view.listMedications());
  const [takenIds, setTakenIds] = useDayLogField(date, 'meds');
  const [previousDayIds] = useDayLogField(addDays(date, -1), 'meds');
  // Keeps a chip visible after it is unchecked.
  const [initialTakenIds] = useState(takenIds);
  const [isExpanded, setIsExpanded] = useState(false);

  const recentIds = [...previousDayIds, ...initialTakenIds];
  const { dailyIds, defaultIds, allIds } = getMedicationChoices(medications, date, recentIds);
  const visibleIds = [...new Set([...(isExpanded ? allIds : defaultIds), ...takenIds])];
  // The medication editor has already shown the notice for a stored medication.
  const isRashNoticeVisible =
    takenIds.includes('allopurinol') && !medications.some(({ id }) => id === 'allopurinol');

  function formatLabel(medicationId: string): string {
    const name = formatter.formatMedicationName(medicationId, medications);
    const medication = medications.find(({ id }) => id === medicationId);
    const doseMg = medication ? getDailyDoseMg(medication, date) : 0;
    return doseMg > 0 ? t('medications.nameWithDose', { name, dose: doseMg }) : name;
  }

  return (
    <ListCard>
      <View>
        <ListRow
          icon="pill"
          title={t('medications.title')}
          subtitle={t('log.medicines.hint')}
          onPress={() => navigation.navigate('Medications')}
        />
        <Card style={styles.content}>
          <View style={layout.wrappingRow}>
            {visibleIds.map((id) => (
              <Chip
                key={id}
                icon={takenIds.includes(id) ? 'check' : 'plus'}
                label={formatLabel(id)}
                isSelected={takenIds.includes(id)}
                onPress={() => setTakenIds(toggleId(takenIds, id))}
              />
            ))}
            {!isExpanded && (
              <Button
                variant={visibleIds.length > 0 ? 'plain' : 'secondary'}
                label={t(visibleIds.length > 0 ? 'log.medicines.more' : 'log.medicines.choose')}
                onPress={() => setIsExpanded(true)}
              />
            )}
          </View>
          {dailyIds.length > 1 && dailyIds.some((id) => !takenIds.includes(id)) && (
            <Button
              variant="secondary"
              label={t('log.medicines.takeAll')}
              onPress={() => setTakenIds([...new Set([...takenIds, ...dailyIds])])}
            />
          )}
          {isRashNoticeVisible && <RashNotice />}
        </Card>
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: 0, paddingBottom: SPACING.md } });
