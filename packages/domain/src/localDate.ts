import { addMonths as addCalendarMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A calendar date without a time zone, as `yyyy-mm-dd`. String order equals date order. */
export type LocalDate = string;

export const MS_PER_DAY = 86_400_000;
const MS_PER_MINUTE = 60_000;

/** Returns the number of days since 1970-01-01. Date-only ISO strings parse as UTC. */
export function toEpochDay(date: LocalDate): number {
  return Date.parse(date) / MS_PER_DAY;
}

export function fromEpochDay(epochDay: number): LocalDate {
  return new Date(epochDay * MS_PER_DAY).toISOString().slice(0, 10);
}

export function isLocalDate(text: string): boolean {
  if (!/^\d{4}-\d{2}-\d{2}$/.test(text)) return false;
  const epochDay = toEpochDay(text);
  return Number.isInteger(epochDay) && fromEpochDay(epochDay) === text;
}

/** Returns the calendar date at `epochMs` in a zone `utcOffsetMinutes` ahead of UTC. */
export function toLocalDate(epochMs: number, utcOffsetMinutes: number): LocalDate {
  return fromEpochDay(Math.floor((epochMs + utcOffsetMinutes * MS_PER_MINUTE) / MS_PER_DAY));
}

export function getMsUntilMidnight(epochMs: number, utcOffsetMinutes: number): number {
  return MS_PER_DAY - ((epochMs + utcOffsetMinutes * MS_PER_MINUTE) % MS_PER_DAY);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** Clamps to the last day of the resulting month. */
export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  return formatISO(addCalendarMonths(parseISO(date), monthCount), { representation: 'date' });
}

/** Returns a negative count if `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return toEpochDay(endDate) - toEpochDay(startDate);
}

/** Comparator for ascending date order. */
export function compareByDate(left: { date: LocalDate }, right: { date: LocalDate }): number {
  if (left.date === right.date) return 0;
  return left.date < right.date ? -1 : 1;
}
