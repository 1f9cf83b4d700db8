import { hasDailyDose, type MedicationSchedule } from '@gout/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/LocaleProvider';
import { useServices } from '../../services/services';
import { useToday } from '../../state/useAppStores';
import { Card } from '../../ui/Card';
import { PickerField } from '../../ui/PickerField';
import { RadioGroup } from '../../ui/RadioGroup';
import { FieldError, TextField } from '../../ui/TextField';
import type { MedicationForm } from './medicationForm';

interface DoseFieldsProps {
  form: MedicationForm;
  isNew: boolean;
  doseError: string | undefined;
  dateError: string | undefined;
  onChange(fields: Partial<MedicationForm>): void;
}

function listSchedules(form: MedicationForm, isNew: boolean): MedicationSchedule[] {
  if (isNew) return ['daily', 'asNeeded'];
  // `asNeeded` is stored as an empty dose history, so it would erase earlier daily doses.
  return hasDailyDose(form.doseHistory) ? ['daily', 'stopped'] : ['daily', 'asNeeded', 'stopped'];
}

export function DoseFields({
  form,
  isNew,
  doseError,
  dateError,
  onChange,
}: DoseFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatter } = useLocale();
  const { DatePicker } = useServices().dialogs;
  const today = useToday();
  const dateLabel = t(isNew ? 'medications.startDate' : 'medications.changeDate');
  return (
    <Card>
      <RadioGroup
        label={t('medications.schedule')}
        options={listSchedules(form, isNew)}
        value={form.schedule}
        getOptionLabel={(schedule) => t(`medications.schedules.${schedule}`)}
        onChange={(schedule) => onChange({ schedule })}
      />
      {form.schedule === 'daily' && (
        <TextField
          label={t('medications.dose')}
          hint={t('medications.doseHint')}
          unit={t('medications.doseUnit')}
          inputMode="decimal"
          value={form.doseText}
          error={doseError}
          onChangeText={(doseText) => onChange({ doseText })}
        />
      )}
      {form.schedule !== 'asNeeded' && (
        <PickerField
          label={dateLabel}
          icon="calendar"
          valueText={formatter.formatDate(form.changeDate)}
          renderPicker={(closePicker) => (
            <DatePicker
              label={dateLabel}
              value={form.changeDate}
              maxDate={today}
              locale={formatter.locale}
              onChange={(changeDate) => onChange({ changeDate })}
              onClose={closePicker}
            />
          )}
        />
      )}
      <FieldError message={dateError} />
    </Card>
  );
}
