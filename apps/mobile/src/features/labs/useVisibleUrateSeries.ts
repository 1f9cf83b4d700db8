import { createUrateSeries, type LabResult, type LocalDate, type UrateSeries } from '@gout/domain';
import { useHistoryFilter, useSetting } from '../../state/useAppStores';
import { useDiaryView, useEpisodes } from '../../state/useDiary';

/** The latest test date is visible however old it is. `labResults` is in ascending date order. */
export function filterVisibleLabResults(
  labResults: LabResult[],
  isDateVisible: (date: LocalDate) => boolean,
): LabResult[] {
  const latestDate = labResults.at(-1)?.date;
  return labResults.filter(({ date }) => date === latestDate || isDateVisible(date));
}

export function useVisibleUrateSeries(): { series: UrateSeries; hiddenCount: number } {
  const storedResults = useDiaryView((view) => view.listLabResults());
  const targetMgDl = useDiaryView((view) => view.getProfile().targetMgDl);
  const episodes = useEpisodes();
  const unit = useSetting('labUnit');
  const labResults = filterVisibleLabResults(storedResults, useHistoryFilter());
  return {
    series: createUrateSeries({ labResults, episodes, targetMgDl, unit }),
    hiddenCount: storedResults.length - labResults.length,
  };
}
