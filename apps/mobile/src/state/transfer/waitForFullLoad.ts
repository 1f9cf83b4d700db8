import type { Diary } from '../diary/Diary';

/** Resolves once the whole history is in `diary.view`. Rejects if the diary fails or closes. */
export function waitForFullLoad(diary: Diary): Promise<void> {
  return new Promise((resolve, reject) => {
    const unsubscribe = diary.status.subscribe(checkLoadState);
    checkLoadState();

    function checkLoadState(): void {
      const { loadState } = diary.status.getState();
      if (loadState === 'loadingHistory') return;
      unsubscribe();
      if (loadState === 'loaded') resolve();
      else reject(new Error(`the diary did not load: loadState is ${loadState}`));
    }
  });
}
