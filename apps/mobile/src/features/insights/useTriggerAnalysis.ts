import {
  findTriggers,
  getTriggerProgress,
  type TriggerInsight,
  type TriggerProgress,
} from '@gout/domain';
import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import type { DiaryView } from '../../state/diary/DiaryView';
import { useToday } from '../../state/useAppStores';
import { useDiaryLoadState, useDiaryView } from '../../state/useDiary';

interface TriggerAnalysis extends TriggerProgress {
  insights: TriggerInsight[];
}

/**
 * Calls `readValue` only while the screen is focused and the diary is fully loaded. An unfocused
 * screen keeps its last value, because it stays visible during transitions and behind a sheet.
 */
function useFocusedValue<Value>(readValue: (view: DiaryView) => Value): Value | null {
  const isFocused = useIsFocused();
  const isLoaded = useDiaryLoadState() === 'loaded';
  const [lastValue, setLastValue] = useState<Value | null>(null);
  const value = useDiaryView((view) => {
    if (!isLoaded) return null;
    return isFocused ? readValue(view) : lastValue;
  });
  if (value !== lastValue) setLastValue(value);
  return value;
}

/** Returns null until the whole diary has loaded. */
export function useTriggerAnalysis(): TriggerAnalysis | null {
  const currentDate = useToday();
  const today = useFocusedValue(() => currentDate);
  const dayLogs = useFocusedValue((view) => view.listDayLogs());
  const foodEntries = useFocusedValue((view) => view.listFoodEntries());
  return useMemo(() => {
    if (dayLogs === null || foodEntries === null || today === null) return null;
    const input = { dayLogs, foodEntries, today };
    return { ...getTriggerProgress(input), insights: findTriggers(input) };
  }, [dayLogs, foodEntries, today]);
}
