import { MAX_PAIN, type Episode } from '@gout/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/LocaleProvider';
import { LineChart } from '../../ui/chart/LineChart';
import { Text } from '../../ui/Text';

export function PainChart({ episode }: { episode: Episode }): ReactElement {
  const { t } = useTranslation();
  const { formatter } = useLocale();
  const points = episode.flareLogs.flatMap(({ date, pain }) =>
    pain === null ? [] : { date, value: pain },
  );
  const maxPoint = points.find(({ value }) => value === episode.maxPain);
  const lastPoint = points.at(-1);
  if (!maxPoint || !lastPoint) return <Text variant="secondary">{t('log.episode.noPain')}</Text>;
  if (points.length === 1) return <Text>{t('log.painValue', { pain: maxPoint.value })}</Text>;

  const formatDate = (date: string): string => formatter.formatDate(date, 'day');
  const summary = t('log.episode.painSummary', {
    maxPain: maxPoint.value,
    date: formatDate(maxPoint.date),
    lastPain: lastPoint.value,
  });
  return (
    <>
      <LineChart
        summary={summary}
        points={points}
        dateRange={[episode.startDate, episode.endDate]}
        valueRange={[0, MAX_PAIN]}
        formatDate={formatDate}
        formatValue={(value) => formatter.formatNumber(value)}
      />
      <Text aria-hidden variant="secondary">
        {summary}
      </Text>
    </>
  );
}
