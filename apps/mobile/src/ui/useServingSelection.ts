import { parseAmount, type ParsedAmount, type Serving } from '@gout/domain';
import { useState } from 'react';
import { useLocale } from '../i18n/LocaleProvider';

const GRAM_LIMITS = { step: 10, max: 5000 };
const UNIT_LIMITS = { step: 1, max: 200 };
const DEFAULT_GRAM_QUANTITY = 100;

export interface ServingSelection {
  serving: Serving;
  quantityText: string;
  quantity: ParsedAmount;
  /** The results of the minus and plus buttons; null at a limit. */
  lowerQuantity: number | null;
  higherQuantity: number | null;
  selectServing(serving: Serving): void;
  setQuantity(quantity: number): void;
  setQuantityText(text: string): void;
}

export function useServingSelection(
  initialServing: Serving,
  initialQuantity = 1,
): ServingSelection {
  const { formatter } = useLocale();
  const [serving, setServing] = useState(initialServing);
  const [quantityText, setQuantityText] = useState(formatter.formatNumber(initialQuantity));

  const { step, max } = serving.unitKey === 'gram' ? GRAM_LIMITS : UNIT_LIMITS;
  const quantity = parseAmount(quantityText, max);
  const value = quantity.isValid ? quantity.value : 0;
  // The buttons select multiples of `step`, with a minimum of half a step: 0.5, 1, 2, 3.
  const lowerQuantity = Math.max(step / 2, (Math.ceil(value / step) - 1) * step);
  const higherQuantity = (Math.floor(value / step) + 1) * step;

  function setQuantity(nextQuantity: number): void {
    setQuantityText(formatter.formatNumber(nextQuantity));
  }

  function selectServing(nextServing: Serving): void {
    if (nextServing.unitKey === serving.unitKey) return;
    if (nextServing.unitKey === 'gram') setQuantity(DEFAULT_GRAM_QUANTITY);
    if (serving.unitKey === 'gram') setQuantity(1);
    setServing(nextServing);
  }

  return {
    serving,
    quantityText,
    quantity,
    lowerQuantity: lowerQuantity < value ? lowerQuantity : null,
    higherQuantity: higherQuantity <= max ? higherQuantity : null,
    selectServing,
    setQuantity,
    setQuantityText,
  };
}
