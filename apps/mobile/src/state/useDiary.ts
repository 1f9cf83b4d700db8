import { groupEpisodes, type Episode, type LocalDate } from '@gout/domain';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { DiaryStatus } from './diary/Diary';
import type { DiaryView } from './diary/DiaryView';
import { useAppStores } from './useAppStores';

/** A `readValue` that creates an object or array must be wrapped in `useShallow`. */
export function useDiaryView<Value>(readValue: (view: DiaryView) => Value): Value {
  const { view } = useAppStores().diary;
  return useSyncExternalStore(view.subscribe, () => readValue(view));
}

/**
 * Like `useDiaryView`, but an edit renders an unfocused screen only when it regains focus. Tabs stay
 * mounted, so otherwise a tap on Log would also render every tab that reads the whole diary.
 */
export function useFocusedDiaryView<Value>(readValue: (view: DiaryView) => Value): Value {
  const { view } = useAppStores().diary;
  const navigation = useNavigation();
  const subscribe = useCallback(
    (listener: () => void) => {
      const subscriptions = [
        navigation.addListener('focus', listener),
        view.subscribe(() => {
          if (navigation.isFocused()) listener();
        }),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [navigation, view],
  );
  return useSyncExternalStore(subscribe, () => readValue(view));
}

export function useDiaryLoadState(): DiaryStatus['loadState'] {
  return useStore(useAppStores().diary.status, (status) => status.loadState);
}

export function useIsDayLoaded(date: LocalDate): boolean {
  return useStore(
    useAppStores().diary.status,
    ({ loadState, loadedFromDate }) =>
      loadState === 'loaded' || (loadState === 'loadingHistory' && date >= loadedFromDate),
  );
}

/** In ascending date order, including those that the free tier hides. */
export function useEpisodes(): Episode[] {
  const flareLogs = useFocusedDiaryView((view) => view.listFlareLogs());
  return useMemo(() => groupEpisodes(flareLogs), [flareLogs]);
}
