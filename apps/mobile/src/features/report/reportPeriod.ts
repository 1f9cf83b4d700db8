import { addDays, addMonths, countDaysBetween, type LocalDate } from '@gout/domain';

/** Both dates are included. */
export interface ReportPeriod {
  startDate: LocalDate;
  endDate: LocalDate;
}

export function getReportPeriod(today: LocalDate, monthCount: number): ReportPeriod {
  return { startDate: addDays(addMonths(today, -monthCount), 1), endDate: today };
}

export function listDates({ startDate, endDate }: ReportPeriod): LocalDate[] {
  const length = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length }, (_, index) => addDays(startDate, index));
}

export function filterByPeriod<Item extends { date: LocalDate }>(
  items: Item[],
  { startDate, endDate }: ReportPeriod,
): Item[] {
  return items.filter(({ date }) => date >= startDate && date <= endDate);
}
