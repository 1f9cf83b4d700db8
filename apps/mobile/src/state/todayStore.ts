import { getMsUntilMidnight, toLocalDate, type LocalDate } from '@gout/domain';
import type { StoreApi } from 'zustand';
import type { Clock, Device, Unsubscribe } from '../services/device';

/** A daylight-saving or time zone change moves midnight, so the timer is never longer than this. */
const MAX_TIMER_MS = 60_000;

export function getToday(clock: Clock): LocalDate {
  return toLocalDate(clock.getNowMs(), clock.getUtcOffsetMinutes());
}

/** Updates `todayStore` at midnight and whenever the app returns to the foreground. */
export function trackToday(
  todayStore: StoreApi<LocalDate>,
  clock: Clock,
  device: Device,
): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function refreshToday(): void {
    todayStore.setState(getToday(clock));
    const msUntilMidnight = getMsUntilMidnight(clock.getNowMs(), clock.getUtcOffsetMinutes());
    clearTimeout(timer);
    timer = setTimeout(refreshToday, Math.min(msUntilMidnight, MAX_TIMER_MS));
  }

  refreshToday();
  const removeListener = device.addForegroundListener(refreshToday);
  return () => {
    clearTimeout(timer);
    removeListener();
  };
}
