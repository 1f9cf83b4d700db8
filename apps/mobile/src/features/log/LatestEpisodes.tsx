import { groupEpisodes, listLatestFlareLogs, type DayLog } from '@gout/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { useStackNavigation } from '../../routes';
import { useHistoryFilter } from '../../state/useAppStores';
import { useDiaryLoadState, useDiaryView } from '../../state/useDiary';
import { ListCard } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { EpisodeRow } from './EpisodeRow';

const MAX_EPISODE_COUNT = 3;

export function LatestEpisodes(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isDateVisible = useHistoryFilter();
  const isLoaded = useDiaryLoadState() === 'loaded';
  // An unedited day log keeps its identity, so only an edit within these episodes re-renders.
  const flareLogs = useDiaryView<DayLog[]>(
    useShallow((view) => listLatestFlareLogs(view.listFlareLogs(), MAX_EPISODE_COUNT)),
  );
  const episodes = groupEpisodes(flareLogs)
    .filter(({ endDate }) => isDateVisible(endDate))
    .reverse();

  if (episodes.length === 0) {
    return (
      <Text variant="secondary">
        {t(isLoaded ? 'log.episodes.emptyMessage' : 'common.loading')}
      </Text>
    );
  }
  return (
    <ListCard>
      {episodes.map((episode) => (
        <EpisodeRow key={episode.id} episode={episode} />
      ))}
      <ListRow
        icon="history"
        title={t('log.episodes.all')}
        onPress={() => navigation.navigate('Episodes')}
      />
    </ListCard>
  );
}
