import { getLabValueRange, LAB_UNITS, parseDecimal } from '@gout/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatLabUnit } from '../../i18n/Formatter';
import { useLocale } from '../../i18n/LocaleProvider';
import { RadioGroup } from '../../ui/RadioGroup';
import { TextField } from '../../ui/TextField';
import type { UrateInput } from './useUrateInput';

interface UrateFieldsProps {
  label: string;
  input: UrateInput;
}

export function UrateFields({ label, input }: UrateFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatter } = useLocale();

  function describeError(): string {
    const decimal = parseDecimal(input.text);
    if (!decimal.isValid && decimal.reason === 'ambiguousSeparator') {
      return t('common.amountErrors.ambiguousSeparator');
    }
    const { min, max } = getLabValueRange(input.unit);
    return t('labs.rangeHint', {
      min: formatter.formatNumber(min),
      max: formatter.formatLabValue(max, input.unit),
    });
  }

  return (
    <>
      <TextField
        label={label}
        inputMode="decimal"
        autoFocus={input.initialText === ''}
        defaultValue={input.initialText}
        unit={formatLabUnit(input.unit)}
        error={input.hasError ? t('labs.invalidValue') : undefined}
        hint={input.hasError ? describeError() : undefined}
        onChangeText={input.setText}
      />
      <RadioGroup
        label={t('labs.unit')}
        options={LAB_UNITS}
        value={input.unit}
        getOptionLabel={formatLabUnit}
        onChange={input.setUnit}
      />
    </>
  );
}
