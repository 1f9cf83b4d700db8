import type { TriggerInsight } from '@gout/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeInsight } from '../../i18n/describeInsight';
import { Badge } from '../../ui/Badge';
import { Card, Divider } from '../../ui/Card';
import { layout } from '../../ui/layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { Heading, Text } from '../../ui/Text';

interface RateBarProps {
  label: string;
  rate: number;
  rateText: string;
  counts?: string;
}

function RateBar({ label, rate, rateText, counts }: RateBarProps): ReactElement {
  return (
    <View style={layout.column}>
      <View style={layout.wrappingRow}>
        <Text variant="secondaryLabel" style={layout.shrink}>
          {label}
        </Text>
        {counts ? <Text variant="secondary">{counts}</Text> : null}
        <Text variant="label" style={styles.percent}>
          {rateText}
        </Text>
      </View>
      <ProgressBar label={label} fraction={rate} />
    </View>
  );
}

export function InsightCard({ insight }: { insight: TriggerInsight }): ReactElement {
  const { t } = useTranslation();
  const { flaresAfter, totalFlares, baseRate, windowHours, evidenceStrength } = insight;
  const description = describeInsight(t, insight);
  return (
    <Card testID="insightCard">
      <View style={layout.column}>
        <Heading>{description.factorName}</Heading>
        <Badge
          label={description.strength}
          tone={evidenceStrength === 'strong' ? 'primary' : 'neutral'}
        />
      </View>
      <Text>{description.sentence}</Text>
      <Divider />
      <View accessible aria-label={description.comparison} style={layout.column}>
        <Text variant="secondary">{t('insights.window', { windowHours })}</Text>
        <RateBar
          label={t('insights.flares')}
          rate={flaresAfter / totalFlares}
          rateText={description.flareRate}
          counts={description.counts}
        />
        <RateBar
          label={t('insights.ordinaryDays')}
          rate={baseRate}
          rateText={description.baseRate}
        />
      </View>
      <Text variant="secondary">{t(`insights.strengthExplanation.${evidenceStrength}`)}</Text>
      {description.exclusionNote ? (
        <Text variant="secondary">{description.exclusionNote}</Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({ percent: { marginStart: 'auto' } });
