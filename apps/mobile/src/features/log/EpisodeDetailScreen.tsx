import { addDays, countEpisodeDays, type Episode, type LocalDate } from '@gout/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLocale } from '../../i18n/LocaleProvider';
import type { StackScreenProps } from '../../routes';
import { useDiaryLoadState, useEpisodes } from '../../state/useDiary';
import { Card, ListCard } from '../../ui/Card';
import { EmptyState, LoadingState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Heading, Text } from '../../ui/Text';
import { EpisodeDayRow, PrecedingDayRow } from './EpisodeDayRows';
import { PainChart } from './PainChart';

function listEpisodeDates(episode: Episode): LocalDate[] {
  return Array.from({ length: countEpisodeDays(episode) }, (_, index) =>
    addDays(episode.startDate, index),
  );
}

function EpisodeDetail({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const { formatter } = useLocale();
  const loadState = useDiaryLoadState();
  // The history load or a sync can move the episode's start to before `date`.
  const episode = useEpisodes().find(
    ({ startDate, endDate }) => startDate <= date && date <= endDate,
  );
  if (loadState !== 'loaded') return <LoadingState message={t('common.loading')} />;
  if (episode === undefined) return <EmptyState icon="searchX" title={t('log.episode.missing')} />;
  return (
    <>
      <View>
        <Heading>{formatter.formatDateRange(episode.startDate, episode.endDate)}</Heading>
        <Text color="textSecondary">{t('log.dayCount', { count: countEpisodeDays(episode) })}</Text>
      </View>
      <Card>
        <Heading variant="label">{t('log.pain')}</Heading>
        <PainChart episode={episode} />
      </Card>
      {episode.joints.length > 0 && (
        <Card>
          <Heading variant="label">{t('log.joints')}</Heading>
          <Text>{formatter.formatJoints(episode.joints)}</Text>
        </Card>
      )}
      <Section title={t('log.episode.days')}>
        <ListCard>
          {listEpisodeDates(episode).map((episodeDate) => (
            <EpisodeDayRow key={episodeDate} date={episodeDate} />
          ))}
        </ListCard>
      </Section>
      <Section title={t('log.episode.before')}>
        <ListCard>
          <PrecedingDayRow date={addDays(episode.startDate, -2)} />
          <PrecedingDayRow date={addDays(episode.startDate, -1)} />
        </ListCard>
        <Text variant="secondary">{t('log.episode.beforeNote')}</Text>
      </Section>
    </>
  );
}

export function EpisodeDetailScreen({ route }: StackScreenProps<'EpisodeDetail'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('log.episode.title')}>
      <EpisodeDetail date={route.params.startDate} />
    </Screen>
  );
}
