import { LegendList } from '@legendapp/list/react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHistoryFilter } from '../../state/useAppStores';
import { useDiaryLoadState, useEpisodes } from '../../state/useDiary';
import { ListCard } from '../../ui/Card';
import { EmptyState, LoadingState } from '../../ui/EmptyState';
import { layout } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { SPACING } from '../../ui/tokens';
import { EpisodeRow } from './EpisodeRow';
import { HiddenHistoryRow } from './HiddenHistoryRow';

const ESTIMATED_ROW_HEIGHT = 80;

function EpisodeList(): ReactElement {
  const { t } = useTranslation();
  const isDateVisible = useHistoryFilter();
  const episodes = useEpisodes()
    .filter(({ endDate }) => isDateVisible(endDate))
    .reverse();
  return (
    <LegendList
      testID="episodeList"
      data={episodes}
      keyExtractor={(episode) => episode.id}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <ListCard>
            <EpisodeRow episode={item} />
          </ListCard>
        </View>
      )}
      ListEmptyComponent={
        <EmptyState
          icon="flame"
          title={t('log.episodes.emptyTitle')}
          message={t('log.episodes.emptyMessage')}
        />
      }
      ListFooterComponent={HiddenHistoryRow}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      recycleItems
      style={layout.fill}
    />
  );
}

export function EpisodesScreen(): ReactElement {
  const { t } = useTranslation();
  const isLoaded = useDiaryLoadState() === 'loaded';
  return (
    <Screen title={t('log.episodes.title')} isScrollable={false}>
      {isLoaded ? <EpisodeList /> : <LoadingState message={t('common.loading')} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: SPACING.sm } });
