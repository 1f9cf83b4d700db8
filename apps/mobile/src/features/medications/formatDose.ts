import type { DoseChange } from '@gout/domain';
import type { TFunction } from 'i18next';

/** `change` is undefined for a medication without a dose history. */
export function formatDose(t: TFunction, change: DoseChange | undefined): string {
  if (change === undefined) return t('medications.schedules.asNeeded');
  if (change.dailyDoseMg === 0) return t('medications.schedules.stopped');
  return t('medications.dailyDose', { dose: change.dailyDoseMg });
}
