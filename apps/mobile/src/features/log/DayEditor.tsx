import { FREE_HISTORY_DAYS, type LocalDate } from '@gout/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../routes';
import { useHistoryFilter, useToday } from '../../state/useAppStores';
import { useIsDayLoaded } from '../../state/useDiary';
import { Button } from '../../ui/Button';
import { EmptyState, LoadingState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';
import { FlareCard } from './FlareCard';
import { FoodEntriesSection } from './FoodEntriesSection';
import { IntakeCard } from './IntakeCard';
import { MedicationsCard } from './MedicationsCard';
import { NothingToReportChip } from './NothingToReportChip';
import { WarningSignsCard } from './WarningSignsCard';

/** Reads no day log itself: each control subscribes to its own fields. */
export function DayEditor({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const today = useToday();
  const isDateVisible = useHistoryFilter();
  const isLoaded = useIsDayLoaded(date);

  if (!isDateVisible(date)) {
    return (
      <EmptyState
        icon="lock"
        title={t('log.hidden.title', { dayCount: FREE_HISTORY_DAYS })}
        message={t('log.hidden.message')}
      >
        <Button label={t('log.hidden.unlock')} onPress={() => navigation.navigate('Paywall')} />
      </EmptyState>
    );
  }
  if (!isLoaded) return <LoadingState message={t('common.loading')} />;
  return (
    <>
      {date > today && <Notice message={t('log.futureDay')} />}
      <FlareCard date={date} />
      <WarningSignsCard date={date} />
      <MedicationsCard date={date} />
      <IntakeCard date={date} />
      <NothingToReportChip date={date} />
      <FoodEntriesSection date={date} />
    </>
  );
}
