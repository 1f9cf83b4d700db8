import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAmountError } from '../../i18n/formatAmountError';
import { useLocale } from '../../i18n/LocaleProvider';
import type { StackScreenProps } from '../../routes';
import { useServices } from '../../services/services';
import { useAppStores, useToday } from '../../state/useAppStores';
import { useDiaryView } from '../../state/useDiary';
import { useDiscardPrompt } from '../../state/useDiscardPrompt';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { FieldError } from '../../ui/TextField';
import { DoseFields } from './DoseFields';
import { DoseHistory } from './DoseHistory';
import {
  createEditForm,
  createEmptyForm,
  parseMedicationForm,
  removeDoseChange,
  type MedicationForm,
} from './medicationForm';
import { NameFields } from './NameFields';
import { ReminderFields } from './ReminderFields';
import { RemoveMedicationButton } from './RemoveMedicationButton';

export function MedicationEditorScreen({
  route,
}: StackScreenProps<'MedicationEditor'>): ReactElement {
  const { t } = useTranslation();
  const { formatter } = useLocale();
  const { device } = useServices();
  const { diary } = useAppStores();
  const today = useToday();
  const medications = useDiaryView((view) => view.listMedications());
  const [storedMedication] = useState(() =>
    medications.find(({ id }) => id === route.params.medicationId),
  );
  const [initialForm] = useState(() =>
    storedMedication
      ? createEditForm(storedMedication, today, formatter)
      : createEmptyForm(device.createUuid(), today),
  );
  const [form, setForm] = useState(initialForm);
  const [hasFailedValidation, setHasFailedValidation] = useState(false);
  const closeScreen = useDiscardPrompt(
    form !== initialForm,
    t('common.discardPrompt', { returnObjects: true }),
  );
  const { medication, nameError, dateError, dose } = parseMedicationForm(
    form,
    medications,
    formatter,
  );
  const isNew = storedMedication === undefined;

  function updateForm(fields: Partial<MedicationForm>): void {
    setForm((previousForm) => ({ ...previousForm, ...fields }));
  }

  function saveMedication(): void {
    setHasFailedValidation(medication === null);
    if (medication === null || !diary.saveEntity('medication', medication)) return;
    device.playHaptic('success');
    closeScreen();
  }

  const title = isNew
    ? t('medications.add')
    : formatter.formatMedicationName(storedMedication.id, [storedMedication]);
  const footer = (
    <>
      {hasFailedValidation && medication === null && (
        <FieldError message={t('recipes.fixErrors')} />
      )}
      <Button label={t('common.save')} onPress={saveMedication} />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <NameFields
        form={form}
        isNew={isNew}
        error={hasFailedValidation && nameError ? t(`medications.errors.${nameError}`) : undefined}
        onChange={updateForm}
      />
      <DoseFields
        form={form}
        isNew={isNew}
        doseError={hasFailedValidation ? formatAmountError(t, dose) : undefined}
        dateError={dateError ? t(`medications.errors.${dateError}`) : undefined}
        onChange={updateForm}
      />
      {form.schedule === 'daily' && (
        <ReminderFields
          time={form.reminderTime}
          onChange={(reminderTime) => updateForm({ reminderTime })}
        />
      )}
      {form.doseHistory.length > 0 && (
        <DoseHistory
          doseHistory={form.doseHistory}
          onRemove={(date) => setForm(removeDoseChange(form, date, today, formatter))}
        />
      )}
      {storedMedication && (
        <RemoveMedicationButton medication={storedMedication} onRemoved={closeScreen} />
      )}
    </Screen>
  );
}
