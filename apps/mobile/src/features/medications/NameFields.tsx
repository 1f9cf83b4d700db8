import { BUILT_IN_MEDICATION_IDS, isAllopurinolName } from '@gout/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/LocaleProvider';
import { useDiaryView } from '../../state/useDiary';
import { RadioGroup } from '../../ui/RadioGroup';
import { RashNotice } from '../../ui/RashNotice';
import { FieldError, TextField } from '../../ui/TextField';
import { CUSTOM_CHOICE, MAX_NAME_LENGTH, type MedicationForm } from './medicationForm';

interface NameFieldsProps {
  form: MedicationForm;
  isNew: boolean;
  error: string | undefined;
  onChange(fields: Partial<MedicationForm>): void;
}

export function NameFields({ form, isNew, error, onChange }: NameFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatter } = useLocale();
  const storedIds = useDiaryView((view) => view.listMedications()).map(({ id }) => id);
  const availableIds = BUILT_IN_MEDICATION_IDS.filter((id) => !storedIds.includes(id));
  const isCustom = form.choice === CUSTOM_CHOICE;
  const isAllopurinol = isCustom
    ? isAllopurinolName(form.customName)
    : form.choice === 'allopurinol';
  return (
    <>
      {isNew && (
        <RadioGroup<string>
          label={t('medications.medicine')}
          options={[...availableIds, CUSTOM_CHOICE]}
          value={form.choice}
          getOptionLabel={(choice) => formatter.formatMedicationName(choice, [])}
          onChange={(choice) => onChange({ choice })}
        />
      )}
      {isCustom ? (
        <TextField
          label={t('medications.name')}
          defaultValue={form.customName}
          maxLength={MAX_NAME_LENGTH}
          autoCorrect={false}
          error={error}
          onChangeText={(customName) => onChange({ customName })}
        />
      ) : (
        <FieldError message={error} />
      )}
      {isAllopurinol && <RashNotice />}
    </>
  );
}
