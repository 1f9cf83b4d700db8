import { calculateServingPurineMg, type FoodEntry, type LocalDate } from '@gout/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatServing, formatUnitCount } from '../../i18n/formatServing';
import { useLocale } from '../../i18n/LocaleProvider';
import { useStackNavigation } from '../../routes';
import { useToday } from '../../state/useAppStores';
import { useDiaryView } from '../../state/useDiary';
import { Button } from '../../ui/Button';
import { Card, ListCard } from '../../ui/Card';
import { DailyReferenceBar } from '../../ui/DailyReferenceBar';
import { PurineRow } from '../../ui/FoodRow';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { getFoodEntryName } from './getFoodEntryName';

function calculatePurineMg({ snapshot, quantity }: FoodEntry): number {
  return calculateServingPurineMg(snapshot.purineMgPer100g, snapshot.grams, quantity);
}

function FoodEntryRow({ entry }: { entry: FoodEntry }): ReactElement {
  const { t } = useTranslation();
  const { language, unitSystem } = useLocale();
  const navigation = useStackNavigation();
  const { grams, category, verdict } = entry.snapshot;
  const serving = { unitKey: entry.unitKey, grams };
  return (
    <PurineRow
      name={getFoodEntryName(entry, language)}
      verdict={verdict}
      purineMg={calculatePurineMg(entry)}
      servingText={formatServing(t, serving, entry.quantity, { category, unitSystem })}
      spokenServingText={formatUnitCount(t, serving, entry.quantity)}
      onPress={() =>
        navigation.navigate('FoodEntryEditor', { date: entry.date, foodEntryId: entry.id })
      }
    />
  );
}

export function FoodEntriesSection({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const today = useToday();
  const entries = useDiaryView((view) => view.listFoodEntriesOn(date));
  const totalMg = entries.reduce((sum, entry) => sum + calculatePurineMg(entry), 0);
  return (
    <Section title={t('log.food.title')}>
      {entries.length === 0 ? (
        <Text variant="secondary">{t('log.food.empty')}</Text>
      ) : (
        <ListCard>
          <Card>
            <Text variant="label">{t('log.food.total', { value: totalMg })}</Text>
            <DailyReferenceBar purineMg={totalMg} />
          </Card>
          {entries.map((entry) => (
            <FoodEntryRow key={entry.id} entry={entry} />
          ))}
        </ListCard>
      )}
      <Button
        variant="secondary"
        icon="plus"
        label={t('log.food.add')}
        isDisabled={date > today}
        onPress={() => navigation.navigate('FoodSearch', { logDate: date })}
      />
    </Section>
  );
}
