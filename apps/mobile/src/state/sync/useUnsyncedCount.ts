import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useAppStores } from '../useAppStores';
import { countQueuedRecords } from './syncQueue';

/** Counts only while the screen is focused, so an edit on another tab never scans the queue. */
export function useUnsyncedCount(): number {
  const { diary, syncScheduler } = useAppStores();
  const [unsyncedCount, setUnsyncedCount] = useState(0);

  useFocusEffect(
    useCallback(() => {
      function updateCount(): void {
        const isLoaded = diary.status.getState().loadState === 'loaded';
        setUnsyncedCount(isLoaded ? countQueuedRecords(diary.getDatabase()) : 0);
      }
      updateCount();
      const subscriptions = [
        diary.status.subscribe(updateCount),
        syncScheduler.status.subscribe(updateCount),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    }, [diary, syncScheduler]),
  );

  return unsyncedCount;
}
