import { findFood } from '@gout/catalog';
import type { FoodEntry, Serving } from '@gout/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/LocaleProvider';
import type { StackScreenProps } from '../../routes';
import { useServices } from '../../services/services';
import { useAppStores } from '../../state/useAppStores';
import { useDiscardPrompt } from '../../state/useDiscardPrompt';
import { VerdictChip } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ServingPicker } from '../../ui/ServingPicker';
import { Heading } from '../../ui/Text';
import { useShowToast } from '../../ui/Toast';
import { useServingSelection } from '../../ui/useServingSelection';
import { getFoodEntryName } from './getFoodEntryName';

const GRAM_SERVING: Serving = { unitKey: 'gram', grams: 1 };

/** The entry's own unit is first and keeps the snapshot's weight. */
function listServings({ foodId, unitKey, snapshot }: FoodEntry): [Serving, ...Serving[]] {
  const servings = findFood(foodId)?.servings ?? [GRAM_SERVING];
  return [
    { unitKey, grams: snapshot.grams },
    ...servings.filter((serving) => serving.unitKey !== unitKey),
  ];
}

function FoodEntryEditor({ entry }: { entry: FoodEntry }): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const { device } = useServices();
  const { diary } = useAppStores();
  const showToast = useShowToast();
  const servings = listServings(entry);
  const selection = useServingSelection(servings[0], entry.quantity);
  const { serving, quantity } = selection;
  const name = getFoodEntryName(entry, language);
  const isUnchanged =
    serving.unitKey === entry.unitKey && quantity.isValid && quantity.value === entry.quantity;
  const closeScreen = useDiscardPrompt(
    !isUnchanged,
    t('common.discardPrompt', { returnObjects: true }),
  );

  function saveEntry(): void {
    if (!quantity.isValid) return;
    const editedEntry = {
      ...entry,
      unitKey: serving.unitKey,
      quantity: quantity.value,
      snapshot: { ...entry.snapshot, grams: serving.grams },
    };
    if (!diary.saveEntity('foodEntry', editedEntry)) return;
    device.playHaptic('success');
    closeScreen();
  }

  function removeEntry(): void {
    if (!diary.deleteEntity('foodEntry', entry.id)) return;
    showToast({
      message: t('log.food.removed', { name }),
      onUndo: () => diary.saveEntity('foodEntry', entry),
    });
    closeScreen();
  }

  return (
    <Screen
      title={t('log.food.edit')}
      footer={
        <Button label={t('common.save')} isDisabled={!quantity.isValid} onPress={saveEntry} />
      }
    >
      <Heading>{name}</Heading>
      <VerdictChip verdict={entry.snapshot.verdict} />
      <ServingPicker
        servings={servings}
        category={entry.snapshot.category}
        purineMgPer100g={entry.snapshot.purineMgPer100g}
        selection={selection}
      />
      <Button
        variant="destructive"
        icon="trash"
        label={t('log.food.remove')}
        onPress={removeEntry}
      />
    </Screen>
  );
}

export function FoodEntryEditorScreen({
  route,
}: StackScreenProps<'FoodEntryEditor'>): ReactElement {
  const { t } = useTranslation();
  const { view } = useAppStores().diary;
  const { date, foodEntryId } = route.params;
  // Read once, so that the content stays in place while the sheet closes after a removal.
  const [entry] = useState(() => view.listFoodEntriesOn(date).find(({ id }) => id === foodEntryId));
  if (entry) return <FoodEntryEditor entry={entry} />;
  return (
    <Screen title={t('log.food.edit')}>
      <EmptyState icon="searchX" title={t('log.food.missing')} />
    </Screen>
  );
}
