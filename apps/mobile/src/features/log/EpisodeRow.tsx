import { countEpisodeDays, type Episode } from '@gout/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/LocaleProvider';
import { useStackNavigation } from '../../routes';
import { ListRow } from '../../ui/ListRow';

export function EpisodeRow({ episode }: { episode: Episode }): ReactElement {
  const { t } = useTranslation();
  const { formatter } = useLocale();
  const navigation = useStackNavigation();
  const { startDate, endDate, maxPain } = episode;
  const duration = t('log.dayCount', { count: countEpisodeDays(episode) });
  return (
    <ListRow
      title={formatter.formatDateRange(startDate, endDate)}
      subtitle={
        maxPain === null
          ? duration
          : `${duration} · ${t('log.episodes.maxPain', { pain: maxPain })}`
      }
      onPress={() => navigation.navigate('EpisodeDetail', { startDate })}
    />
  );
}
