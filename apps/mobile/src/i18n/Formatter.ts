import {
  BUILT_IN_MEDICATION_IDS,
  JOINT_IDS,
  type LabUnit,
  type LocalDate,
  type Medication,
} from '@gout/domain';
import type { i18n } from 'i18next';

const DATE_STYLES = {
  /** 8 Jan 2027 */
  date: { year: 'numeric', month: 'short', day: 'numeric' },
  /** Friday 8 January 2027 */
  fullDate: { weekday: 'long', year: 'numeric', month: 'long', day: 'numeric' },
  /** Fri 8 Jan */
  weekdayAndDay: { weekday: 'short', month: 'short', day: 'numeric' },
  /** 8 Jan */
  day: { month: 'short', day: 'numeric' },
  /** January 2027 */
  month: { year: 'numeric', month: 'long' },
  /** Jan 2027 */
  shortMonth: { year: 'numeric', month: 'short' },
  /** F */
  weekdayInitial: { weekday: 'narrow' },
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

export function formatLabUnit(unit: LabUnit): string {
  return unit.replace('umol', 'µmol');
}

/** Formats diary values in the locale of one i18n instance. */
export class Formatter {
  readonly locale: string;
  // Constructing an Intl formatter is a slow native call on Hermes, so each is created once.
  private readonly dateFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};
  private readonly numberFormats: Record<number, Intl.NumberFormat> = {};

  constructor(private readonly i18n: i18n) {
    this.locale = i18n.language;
  }

  /** Prints at most three decimals. */
  formatNumber(value: number, minimumFractionDigits = 0): string {
    this.numberFormats[minimumFractionDigits] ??= new Intl.NumberFormat(this.locale, {
      minimumFractionDigits,
      // Without grouping, the result is also valid input for parseDecimal.
      useGrouping: false,
    });
    return this.numberFormats[minimumFractionDigits].format(value);
  }

  formatDate(date: LocalDate, style: Exclude<DateStyle, 'time'> = 'date'): string {
    return this.formatUtcTimestamp(date, style);
  }

  formatDateRange(startDate: LocalDate, endDate: LocalDate): string {
    if (startDate === endDate) return this.formatDate(startDate);
    const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
    const isYearFirst = this.locale.startsWith('zh');
    const start = this.formatDate(startDate, isSameYear && !isYearFirst ? 'day' : 'date');
    const end = this.formatDate(endDate, isSameYear && isYearFirst ? 'day' : 'date');
    return `${start} – ${end}`;
  }

  /** `time` is a local time as `HH:mm`. */
  formatTime(time: string): string {
    return this.formatUtcTimestamp(`1970-01-01T${time}Z`, 'time');
  }

  formatList(items: string[]): string {
    return items.join(this.i18n.t('common.listSeparator'));
  }

  /** `value` is already in `unit`. */
  formatLabValue(value: number, unit: LabUnit): string {
    return `${this.formatNumber(value, unit === 'mg/dL' ? 1 : 0)}\u00a0${formatLabUnit(unit)}`;
  }

  formatJoints(jointIds: string[]): string {
    const knownIds = JOINT_IDS.filter((jointId) => jointIds.includes(jointId));
    return this.formatList(knownIds.map((jointId) => this.i18n.t(`diary.joints.${jointId}`)));
  }

  formatMedicationName(medicationId: string, medications: Medication[]): string {
    const builtInId = BUILT_IN_MEDICATION_IDS.find((id) => id === medicationId);
    if (builtInId) return this.i18n.t(`diary.medications.${builtInId}`);
    const medication = medications.find(({ id }) => id === medicationId);
    return medication?.customName ?? this.i18n.t('diary.otherMedication');
  }

  private formatUtcTimestamp(timestamp: string, style: DateStyle): string {
    this.dateFormats[style] ??= new Intl.DateTimeFormat(this.locale, {
      ...DATE_STYLES[style],
      timeZone: 'UTC',
    });
    return this.dateFormats[style].format(Date.parse(timestamp));
  }
}
