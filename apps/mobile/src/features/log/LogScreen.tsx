import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../state/useAppStores';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { DateSwitcher } from './DateSwitcher';
import { DayEditor } from './DayEditor';
import { HiddenHistoryRow } from './HiddenHistoryRow';
import { LatestEpisodes } from './LatestEpisodes';
import { useSelectedDate } from './useSelectedDate';

export function LogScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [date, selectDate] = useSelectedDate();
  // The footer stays visible after the date has scrolled out of view.
  const footer = date !== today && (
    <Button variant="secondary" label={t('log.backToToday')} onPress={() => selectDate(today)} />
  );
  return (
    <Screen footer={footer}>
      <DateSwitcher date={date} onChange={selectDate} />
      <DayEditor key={date} date={date} />
      <Section title={t('log.episodes.title')}>
        <LatestEpisodes />
        <HiddenHistoryRow />
      </Section>
    </Screen>
  );
}
