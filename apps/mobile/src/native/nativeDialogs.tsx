import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Alert, Platform } from 'react-native';
import type { DatePickerProps, Dialogs, PickerProps } from '../services/dialogs';

type SystemPickerProps = PickerProps<Date> & { mode: 'date' | 'time'; maximumDate?: Date };

function IosPicker({ label, onChange, onClose, ...props }: SystemPickerProps): ReactElement {
  return (
    <DateTimePicker
      {...props}
      accessibilityLabel={label}
      display="spinner"
      onDismiss={onClose}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

/** Opens the dialog once. `DateTimePicker` resets its selection whenever a callback prop changes. */
function AndroidPicker({ mode, value, maximumDate, onChange, onClose }: SystemPickerProps): null {
  const confirmDate = useEffectEvent((date: Date) => {
    onClose();
    onChange(date);
  });
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: onClose,
      onError: onClose,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

const SystemPicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;

function DatePicker({ value, maxDate, onChange, ...props }: DatePickerProps): ReactElement {
  return (
    <SystemPicker
      {...props}
      mode="date"
      value={parseISO(value)}
      maximumDate={parseISO(maxDate)}
      onChange={(date) => onChange(lightFormat(date, 'yyyy-MM-dd'))}
    />
  );
}

function TimePicker({ value, onChange, ...props }: PickerProps<string>): ReactElement {
  return (
    <SystemPicker
      {...props}
      mode="time"
      value={parseISO(`${lightFormat(new Date(), 'yyyy-MM-dd')}T${value}`)}
      onChange={(date) => onChange(lightFormat(date, 'HH:mm'))}
    />
  );
}

export const nativeDialogs: Dialogs = {
  showDialog: ({ title, message, buttons }) =>
    new Promise((resolve) => {
      const alertButtons = buttons.map(({ id, label, style }) => ({
        text: label,
        style,
        onPress: () => resolve(id),
      }));
      Alert.alert(title, message, alertButtons, {
        cancelable: true,
        onDismiss: () => resolve(null),
      });
    }),
  DatePicker,
  TimePicker,
};
