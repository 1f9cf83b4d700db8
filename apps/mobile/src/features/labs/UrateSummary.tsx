import { EVIDENCE_SOURCES, type UrateSeries } from '@gout/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLocale } from '../../i18n/LocaleProvider';
import { Card } from '../../ui/Card';
import { createUrateChartData } from '../../ui/chart/createUrateChartData';
import { LineChart } from '../../ui/chart/LineChart';
import { layout } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { ReadingBadges } from './ReadingBadges';

export function UrateSummary({ series }: { series: UrateSeries }): ReactElement | null {
  const { t } = useTranslation();
  const { formatter } = useLocale();
  const { readings, target, unit } = series;
  const first = readings[0];
  const last = readings.at(-1);
  if (first === undefined || last === undefined) return null;

  const lastValue = formatter.formatLabValue(last.value, unit);
  const lastDate = formatter.formatDate(last.date);
  const summary = t(first === last ? 'labs.singleResultSummary' : 'labs.chartSummary', {
    firstValue: formatter.formatLabValue(first.value, unit),
    firstDate: formatter.formatDate(first.date),
    lastValue,
    lastDate,
  });
  return (
    <>
      <Card>
        <View accessible style={layout.column}>
          <Text variant="secondary">{t('labs.latestResult', { date: lastDate })}</Text>
          {/* At large text sizes the unit must be able to move to its own line. */}
          <Text variant="display">{lastValue.replace('\u00a0', ' ')}</Text>
          <ReadingBadges reading={last} />
        </View>
        <LineChart
          {...createUrateChartData(series, [first.date, last.date], formatter)}
          referenceValue={target}
          summary={summary}
        />
        <Text variant="secondary">
          {t('labs.targetLegend', { value: formatter.formatLabValue(target, unit) })}
          {readings.some(({ isNearFlare }) => isNearFlare) && `\n${t('labs.nearFlareLegend')}`}
        </Text>
      </Card>
      {last.status === 'aboveTarget' && (
        <Notice message={t('labs.normalRangeNote')} source={EVIDENCE_SOURCES.urateTarget} />
      )}
    </>
  );
}
