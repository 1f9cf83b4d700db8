import {
  findTriggers,
  getTriggerProgress,
  type TriggerInsight,
  type TriggerProgress,
} from '@gout/domain';
import { useMemo } from 'react';
import { useToday } from '../../state/useAppStores';
import { useDiaryLoadState, useFocusedDiaryView } from '../../state/useDiary';

interface TriggerAnalysis extends TriggerProgress {
  insights: TriggerInsight[];
}

/** Returns null until the whole diary has loaded. */
export function useTriggerAnalysis(): TriggerAnalysis | null {
  const today = useToday();
  const isLoaded = useDiaryLoadState() === 'loaded';
  const dayLogs = useFocusedDiaryView((view) => (isLoaded ? view.listDayLogs() : null));
  const foodEntries = useFocusedDiaryView((view) => (isLoaded ? view.listFoodEntries() : null));
  return useMemo(() => {
    if (dayLogs === null || foodEntries === null) return null;
    const input = { dayLogs, foodEntries, today };
    return { ...getTriggerProgress(input), insights: findTriggers(input) };
  }, [dayLogs, foodEntries, today]);
}
