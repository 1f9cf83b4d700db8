import DateTimePicker from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { Alert, Platform } from 'react-native';
import type { DatePickerProps, Dialogs, PickerProps } from '../services/dialogs';

type SystemPickerProps = PickerProps<Date> & { mode: 'date' | 'time'; maximumDate?: Date };

function SystemPicker({ label, onChange, onClose, ...props }: SystemPickerProps): ReactElement {
  return (
    <DateTimePicker
      {...props}
      accessibilityLabel={label}
      display={Platform.OS === 'ios' ? 'spinner' : 'default'}
      onDismiss={onClose}
      onValueChange={(_event, date) => {
        // The Android dialog reports only its final value; the iOS wheel reports each change.
        if (Platform.OS === 'android') onClose();
        onChange(date);
      }}
    />
  );
}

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
