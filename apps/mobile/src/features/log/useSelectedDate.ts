import type { LocalDate } from '@gout/domain';
import { useEffect, useState } from 'react';
import { useServices } from '../../services/services';
import { getToday } from '../../state/todayStore';
import { useToday } from '../../state/useAppStores';

interface Selection {
  date: LocalDate;
  selectedOn: LocalDate;
}

/**
 * Follows today until another date is selected. That selection persists across midnight while the
 * app is in use, and is reset when the app returns to the foreground on a different day.
 */
export function useSelectedDate(): [LocalDate, (date: LocalDate) => void] {
  const { clock, device } = useServices();
  const today = useToday();
  const [selection, setSelection] = useState<Selection | null>(null);

  useEffect(
    () =>
      device.addForegroundListener((isInForeground) => {
        if (isInForeground && selection?.selectedOn !== getToday(clock)) setSelection(null);
      }),
    [clock, device, selection],
  );

  return [
    selection?.date ?? today,
    (date) => setSelection(date === today ? null : { date, selectedOn: today }),
  ];
}
