import { addDays, type LocalDate } from '@gout/domain';
import { useShallow } from 'zustand/react/shallow';
import { useDiaryView } from '../../state/useDiary';

/** Returns the joints of the previous day's flare, or an empty array once `date` has its own. */
export function useCarryOverJoints(date: LocalDate): string[] {
  return useDiaryView<string[]>(
    useShallow((view) => {
      const previousLog = view.getDayLog(addDays(date, -1));
      return previousLog.flare && view.getDayLog(date).joints.length === 0
        ? previousLog.joints
        : [];
    }),
  );
}
