import type { Food } from '@gout/catalog';
import type { FoodEntry, LocalDate } from '@gout/domain';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/LocaleProvider';
import { useStackNavigation } from '../../routes';
import { useServices } from '../../services/services';
import { createFoodSnapshot } from '../../state/createFoodSnapshot';
import { useAppStores, useToday } from '../../state/useAppStores';
import { Button } from '../../ui/Button';
import { useShowToast } from '../../ui/Toast';
import type { ServingSelection } from '../../ui/useServingSelection';

const DOUBLE_TAP_INTERVAL_MS = 600;

interface AddFoodButtonProps {
  food: Food;
  selection: ServingSelection;
  /** Set when the user came from Log, which the button then returns to. */
  logDate?: LocalDate;
}

export function AddFoodButton({ food, selection, logDate }: AddFoodButtonProps): ReactElement {
  const { t } = useTranslation();
  const { language, formatter } = useLocale();
  const navigation = useStackNavigation();
  const { clock, device } = useServices();
  const { diary } = useAppStores();
  const showToast = useShowToast();
  const today = useToday();
  const lastAddedAtRef = useRef(0);
  const date = logDate ?? today;
  const { serving, quantity } = selection;

  function addFoodEntry(): void {
    const createdAt = clock.getNowMs();
    const isDoubleTap = Math.abs(createdAt - lastAddedAtRef.current) < DOUBLE_TAP_INTERVAL_MS;
    if (!quantity.isValid || isDoubleTap) return;
    const entry: FoodEntry = {
      id: device.createUuid(),
      date,
      foodId: food.id,
      unitKey: serving.unitKey,
      quantity: quantity.value,
      createdAt,
      snapshot: createFoodSnapshot(food, serving, language),
    };
    if (!diary.saveEntity('foodEntry', entry)) return;
    lastAddedAtRef.current = createdAt;
    device.playHaptic('success');
    showToast({
      message: t('check.added', { name: entry.snapshot.name }),
      onUndo: () => diary.deleteEntity('foodEntry', entry.id),
    });
    if (logDate) navigation.popToTop();
  }

  const label =
    date === today
      ? t('check.addToToday')
      : t('check.addToDate', { date: formatter.formatDate(date, 'weekdayAndDay') });
  return <Button icon="plus" label={label} isDisabled={!quantity.isValid} onPress={addFoodEntry} />;
}
