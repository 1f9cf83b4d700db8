import {
  listPlausibleLabUnits,
  parseDecimal,
  parseLabValue,
  type LabResult,
  type LabUnit,
} from '@gout/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/LocaleProvider';
import { useServices } from '../../services/services';

type UrateValue = Omit<LabResult, 'id' | 'date'>;

export interface UrateInput {
  initialText: string;
  text: string;
  unit: LabUnit;
  isChanged: boolean;
  /** False until the first submission. */
  hasError: boolean;
  setText(text: string): void;
  setUnit(unit: LabUnit): void;
  /** Resolves with null if the value is invalid or the user returns to editing. */
  submitValue(): Promise<UrateValue | null>;
}

export function useUrateInput(initialValue: number | undefined, initialUnit: LabUnit): UrateInput {
  const { t } = useTranslation();
  const { formatter } = useLocale();
  const { dialogs } = useServices();
  const [initialText] = useState(
    initialValue === undefined ? '' : formatter.formatNumber(initialValue),
  );
  const [text, setText] = useState(initialText);
  const [unit, setUnit] = useState(initialUnit);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { isValid } = parseLabValue(text, unit);

  async function confirmUnit(value: number): Promise<LabUnit | null> {
    const plausibleUnits = listPlausibleLabUnits(text);
    if (plausibleUnits.includes(unit)) return unit;
    const [likelyUnit] = plausibleUnits;
    const saveButtons = (likelyUnit ? [unit, likelyUnit] : [unit]).map((id) => ({
      id,
      label: t('labs.unitPrompt.saveAs', { value: formatter.formatLabValue(value, id) }),
    }));
    const choice = await dialogs.showDialog<LabUnit | 'edit'>({
      title: likelyUnit
        ? t('labs.unitPrompt.suggestion', { value: formatter.formatLabValue(value, likelyUnit) })
        : t('labs.unitPrompt.title'),
      message: t('labs.unitPrompt.message', { value: formatter.formatLabValue(value, unit) }),
      buttons: [
        { id: 'edit', label: t('common.discardPrompt.keep'), style: 'cancel' },
        ...saveButtons,
      ],
    });
    return choice === 'edit' ? null : choice;
  }

  async function submitValue(): Promise<UrateValue | null> {
    setIsSubmitted(true);
    const decimal = parseDecimal(text);
    if (!decimal.isValid || !isValid) return null;
    const enteredUnit = await confirmUnit(decimal.value);
    if (enteredUnit === null) return null;
    const parsed = parseLabValue(text, enteredUnit);
    return parsed.isValid
      ? { valueMgDl: parsed.valueMgDl, enteredValue: decimal.value, enteredUnit }
      : null;
  }

  return {
    initialText,
    text,
    unit,
    isChanged: text !== initialText || (text !== '' && unit !== initialUnit),
    hasError: isSubmitted && !isValid,
    setText,
    setUnit,
    submitValue,
  };
}
