import type { DayLogFields, LocalDate } from '@gout/domain';
import { useShallow } from 'zustand/react/shallow';
import { useServices } from '../../services/services';
import { useAppStores } from '../../state/useAppStores';
import { useDiaryView } from '../../state/useDiary';

export function useSaveDayLogFields(date: LocalDate): (fields: Partial<DayLogFields>) => void {
  const { device } = useServices();
  const { diary } = useAppStores();
  return (fields) => {
    if (diary.setDayLogFields(date, fields)) device.playHaptic('selection');
  };
}

/** Returns the stored value and its setter. The caller re-renders only when `field` changes. */
export function useDayLogField<Field extends keyof DayLogFields>(
  date: LocalDate,
  field: Field,
): [DayLogFields[Field], (value: DayLogFields[Field]) => void] {
  const saveFields = useSaveDayLogFields(date);
  const value = useDiaryView<DayLogFields[Field]>(
    useShallow((view) => view.getDayLog(date)[field]),
  );
  return [value, (nextValue) => saveFields({ [field]: nextValue })];
}
