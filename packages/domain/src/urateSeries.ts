import type { LabResult, LabUnit } from './diary';
import type { Episode } from './episodes';
import { convertFromMgDl, getLabValueInUnit } from './labUnits';
import { addDays, type LocalDate } from './localDate';

/** Urate can read low during a flare and for this many days after its last day. */
export const POST_FLARE_DAYS = 14;

export interface UrateReading extends LabResult {
  /** In the unit of the series. */
  value: number;
  status: 'withinTarget' | 'aboveTarget';
  isNearFlare: boolean;
}

/** Lab results and their target as they are displayed, all in `unit`. */
export interface UrateSeries {
  unit: LabUnit;
  target: number;
  readings: UrateReading[];
}

interface UrateSeriesInput {
  labResults: LabResult[];
  episodes: Episode[];
  targetMgDl: number;
  unit: LabUnit;
}

function isNearFlare(date: LocalDate, episodes: Episode[]): boolean {
  const earliestEndDate = addDays(date, -POST_FLARE_DAYS);
  return episodes.some(({ startDate, endDate }) => startDate <= date && endDate >= earliestEndDate);
}

export function createUrateSeries({
  labResults,
  episodes,
  targetMgDl,
  unit,
}: UrateSeriesInput): UrateSeries {
  const target = convertFromMgDl(targetMgDl, unit);
  const readings = labResults.map((labResult): UrateReading => {
    const value = getLabValueInUnit(labResult, unit);
    // Comparing the displayed numbers keeps rounding from contradicting the status.
    const status = value > target ? 'aboveTarget' : 'withinTarget';
    return { ...labResult, value, status, isNearFlare: isNearFlare(labResult.date, episodes) };
  });
  return { unit, target, readings };
}
