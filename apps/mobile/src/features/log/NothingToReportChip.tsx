import type { LocalDate } from '@gout/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiaryView } from '../../state/useDiary';
import { Chip } from '../../ui/Chip';
import { useDayLogField } from './useDayLogField';

export function NothingToReportChip({ date }: { date: LocalDate }): ReactElement | null {
  const { t } = useTranslation();
  const [isChecked, setIsChecked] = useDayLogField(date, 'nothingToReport');
  const hasReportedEvent = useDiaryView((view) => {
    const { flare, warning, alcoholDrinks, redMeat } = view.getDayLog(date);
    return flare || warning || alcoholDrinks > 0 || redMeat;
  });
  if (hasReportedEvent) return null;
  return (
    <Chip
      icon={isChecked ? 'check' : undefined}
      label={t('log.nothingToReport')}
      isSelected={isChecked}
      onPress={() => setIsChecked(!isChecked)}
    />
  );
}
