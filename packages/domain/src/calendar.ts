import { addDays, addMonths, countDaysBetween, type LocalDate } from './localDate';

const DAYS_PER_WEEK = 7;
const WEEKDAYS = { sunday: 0, monday: 1, saturday: 6 };

// From the week data of the Unicode CLDR, which Hermes does not expose.
const SUNDAY_REGIONS = (
  'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM JP KE KH KR LA MH ' +
  'MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW'
).split(' ');
const SATURDAY_REGIONS = 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY'.split(' ');

function getFirstWeekday(regionCode: string): number {
  if (SUNDAY_REGIONS.includes(regionCode)) return WEEKDAYS.sunday;
  return SATURDAY_REGIONS.includes(regionCode) ? WEEKDAYS.saturday : WEEKDAYS.monday;
}

export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}

/** Returns the full weeks that cover the month of `date`, including days of adjacent months. */
export function listCalendarWeeks(date: LocalDate, regionCode: string | null): LocalDate[][] {
  const monthStart = getMonthStart(date);
  const weekdayOffset = new Date(monthStart).getUTCDay() - getFirstWeekday(regionCode ?? '');
  const gridStart = addDays(monthStart, -((weekdayOffset + DAYS_PER_WEEK) % DAYS_PER_WEEK));
  const dayCount = countDaysBetween(gridStart, addMonths(monthStart, 1));
  return Array.from({ length: Math.ceil(dayCount / DAYS_PER_WEEK) }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) =>
      addDays(gridStart, weekIndex * DAYS_PER_WEEK + dayIndex),
    ),
  );
}
