import { FREE_HISTORY_DAYS } from '@gout/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/LocaleProvider';
import type { StackScreenProps } from '../../routes';
import { useServices } from '../../services/services';
import { useAppStores, useHistoryFilter, useSetting, useToday } from '../../state/useAppStores';
import { useDiscardPrompt } from '../../state/useDiscardPrompt';
import { Button } from '../../ui/Button';
import { PickerField } from '../../ui/PickerField';
import { Screen } from '../../ui/Screen';
import { useShowToast } from '../../ui/Toast';
import { UrateFields } from './UrateFields';
import { useDeleteLabResult } from './useDeleteLabResult';
import { useUrateInput } from './useUrateInput';
import { filterVisibleLabResults } from './useVisibleUrateSeries';

export function LabResultEditorScreen({
  route,
}: StackScreenProps<'LabResultEditor'>): ReactElement {
  const { t } = useTranslation();
  const { formatter } = useLocale();
  const { clock, device, dialogs } = useServices();
  const { diary } = useAppStores();
  const today = useToday();
  const labUnit = useSetting('labUnit');
  const isDateVisible = useHistoryFilter();
  const showToast = useShowToast();
  const deleteLabResult = useDeleteLabResult();

  const [id] = useState(() => route.params.labResultId ?? device.createUuid());
  const [storedResult] = useState(() =>
    diary.view.listLabResults().find((result) => result.id === id),
  );
  const [initialDate] = useState(storedResult?.date ?? today);
  const [date, setDate] = useState(initialDate);
  const input = useUrateInput(storedResult?.enteredValue, storedResult?.enteredUnit ?? labUnit);
  const closeScreen = useDiscardPrompt(
    input.isChanged || date !== initialDate,
    t('common.discardPrompt', { returnObjects: true }),
  );

  async function saveResult(): Promise<void> {
    const value = await input.submitValue();
    const createdAt = storedResult ? storedResult.createdAt : clock.getNowMs();
    if (value === null || !diary.saveEntity('labResult', { id, date, createdAt, ...value })) return;
    device.playHaptic('success');
    const visibleResults = filterVisibleLabResults(diary.view.listLabResults(), isDateVisible);
    if (!visibleResults.some((result) => result.id === id)) {
      showToast({ message: t('labs.savedAsHidden', { days: FREE_HISTORY_DAYS }) });
    }
    closeScreen();
  }

  function deleteResult(): void {
    if (deleteLabResult(id)) closeScreen();
  }

  return (
    <Screen
      title={t(storedResult ? 'labs.editResult' : 'labs.addResult')}
      footer={<Button label={t('common.save')} onPress={saveResult} />}
    >
      <UrateFields label={t('labs.value')} input={input} />
      <PickerField
        icon="calendar"
        label={t('labs.date')}
        valueText={formatter.formatDate(date)}
        renderPicker={(closePicker) => (
          <dialogs.DatePicker
            label={t('labs.date')}
            value={date}
            maxDate={today}
            locale={formatter.locale}
            onChange={setDate}
            onClose={closePicker}
          />
        )}
      />
      {storedResult && (
        <Button
          variant="destructive"
          icon="trash"
          label={t('labs.deleteResult')}
          onPress={deleteResult}
        />
      )}
    </Screen>
  );
}
