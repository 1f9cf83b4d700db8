import { FREE_HISTORY_DAYS, groupEpisodes, type LocalDate } from '@gout/domain';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/LocaleProvider';
import { useStackNavigation } from '../../routes';
import type { DiaryView } from '../../state/diary/DiaryView';
import { useAppStores, useHistoryFilter, useIsPremium } from '../../state/useAppStores';
import { useDiaryLoadState } from '../../state/useDiary';
import { ListCard } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';

interface HiddenCounts {
  dayCount: number;
  episodeCount: number;
}

function countHiddenHistory(
  view: DiaryView,
  isDateVisible: (date: LocalDate) => boolean,
): HiddenCounts {
  const episodes = groupEpisodes(view.listFlareLogs());
  return {
    dayCount: view.listLoggedDates().filter((date) => !isDateVisible(date)).length,
    episodeCount: episodes.filter(({ endDate }) => !isDateVisible(endDate)).length,
  };
}

export function HiddenHistoryRow(): ReactElement | null {
  const { t } = useTranslation();
  const { formatter } = useLocale();
  const navigation = useStackNavigation();
  const { view } = useAppStores().diary;
  const isPremium = useIsPremium();
  const isDateVisible = useHistoryFilter();
  const isLoaded = useDiaryLoadState() === 'loaded';
  const [counts, setCounts] = useState<HiddenCounts | null>(null);

  // Counting reads the whole diary, so it runs on focus instead of on each edit. In the free tier,
  // hidden days change only through import and deletion, which are on another screen.
  useFocusEffect(
    useCallback(() => {
      setCounts(isLoaded && !isPremium ? countHiddenHistory(view, isDateVisible) : null);
    }, [isDateVisible, isLoaded, isPremium, view]),
  );

  if (counts === null || counts.dayCount === 0) return null;
  const countTexts: string[] = [t('log.dayCount', { count: counts.dayCount })];
  if (counts.episodeCount > 0) {
    countTexts.push(t('log.episodes.count', { count: counts.episodeCount }));
  }
  return (
    <ListCard>
      <ListRow
        icon="lock"
        title={t('log.hidden.title', { dayCount: FREE_HISTORY_DAYS })}
        subtitle={`${formatter.formatList(countTexts)}\n${t('log.hidden.unlock')}`}
        onPress={() => navigation.navigate('Paywall')}
      />
    </ListCard>
  );
}
