import { calculateServingPurineMg, type FoodCategory, type Serving } from '@gout/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatAmountError } from '../i18n/formatAmountError';
import { formatServing } from '../i18n/formatServing';
import { useLocale } from '../i18n/LocaleProvider';
import { Card, Divider } from './Card';
import { DailyReferenceBar } from './DailyReferenceBar';
import { Input } from './Input';
import { layout } from './layout';
import { RadioGroup } from './RadioGroup';
import { StepButton } from './Stepper';
import { Text } from './Text';
import { FieldError } from './TextField';
import type { ServingSelection } from './useServingSelection';

function QuantityField({ selection }: { selection: ServingSelection }): ReactElement {
  const { t } = useTranslation();
  const label = t(selection.serving.unitKey === 'gram' ? 'food.weightInGrams' : 'food.quantity');

  function renderStepButton(
    direction: 'increase' | 'decrease',
    quantity: number | null,
  ): ReactElement {
    return (
      <StepButton
        direction={direction}
        label={label}
        isDisabled={quantity === null}
        onPress={() => quantity !== null && selection.setQuantity(quantity)}
      />
    );
  }

  return (
    <View style={layout.column}>
      <Text variant="label">{label}</Text>
      <View style={layout.row}>
        {renderStepButton('decrease', selection.lowerQuantity)}
        <View style={layout.fill}>
          <Input
            label={label}
            inputMode="decimal"
            selectTextOnFocus
            value={selection.quantityText}
            isInvalid={!selection.quantity.isValid}
            onChangeText={selection.setQuantityText}
            style={styles.quantity}
          />
        </View>
        {renderStepButton('increase', selection.higherQuantity)}
      </View>
      <FieldError message={formatAmountError(t, selection.quantity)} />
    </View>
  );
}

interface ServingPickerProps {
  servings: Serving[];
  category: FoodCategory;
  purineMgPer100g: number;
  selection: ServingSelection;
}

/** A card with the purines of the selected amount and the controls that select it. */
export function ServingPicker({
  servings,
  category,
  purineMgPer100g,
  selection,
}: ServingPickerProps): ReactElement {
  const { t } = useTranslation();
  const { unitSystem } = useLocale();
  const { serving } = selection;
  // While the quantity is invalid, the card shows the values of one unit.
  const quantity = selection.quantity.isValid ? selection.quantity.value : 1;
  const purineMg = calculateServingPurineMg(purineMgPer100g, serving.grams, quantity);
  const servingText = formatServing(t, serving, quantity, { category, unitSystem: 'metric' });

  function getServing(unitKey: string): Serving {
    return servings.find((option) => option.unitKey === unitKey) ?? serving;
  }

  return (
    <Card>
      <View accessible aria-live="polite">
        <Text variant="secondary">{t('check.purinesInServing', { serving: servingText })}</Text>
        <Text variant="display">{t('food.milligrams', { value: purineMg })}</Text>
      </View>
      <DailyReferenceBar purineMg={purineMg} />
      <Divider />
      <RadioGroup
        label={t('food.serving')}
        options={servings.map(({ unitKey }) => unitKey)}
        value={serving.unitKey}
        getOptionLabel={(unitKey) =>
          unitKey === 'gram'
            ? t('food.grams')
            : formatServing(t, getServing(unitKey), 1, { category, unitSystem })
        }
        onChange={(unitKey) => selection.selectServing(getServing(unitKey))}
      />
      <QuantityField selection={selection} />
    </Card>
  );
}

const styles = StyleSheet.create({ quantity: { textAlign: 'center', fontWeight: '600' } });
