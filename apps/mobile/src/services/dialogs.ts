import type { LocalDate } from '@gout/domain';
import type { ComponentType } from 'react';

interface DialogButton<Id extends string> {
  id: Id;
  label: string;
  style?: 'cancel' | 'destructive';
}

export interface DialogRequest<Id extends string> {
  title: string;
  message?: string;
  /** At most three, which is the limit on Android. */
  buttons: DialogButton<Id>[];
}

export interface PickerProps<Value> {
  /** The accessibility label. */
  label: string;
  value: Value;
  /** BCP 47 tag for month and day names. */
  locale: string;
  onChange(value: Value): void;
  /** Called when the picker has finished and must be unmounted. */
  onClose(): void;
}

export type DatePickerProps = PickerProps<LocalDate> & { maxDate: LocalDate };

export interface Dialogs {
  /** Resolves with the pressed button's id, or null if the dialog was dismissed. */
  showDialog<Id extends string>(request: DialogRequest<Id>): Promise<Id | null>;
  /** Open while mounted: inline on iOS, a dialog on Android. */
  DatePicker: ComponentType<DatePickerProps>;
  /** Like `DatePicker`, for a local time as `HH:mm`. */
  TimePicker: ComponentType<PickerProps<string>>;
}
