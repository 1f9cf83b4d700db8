import { MIN_TRIGGER_LOGGED_DAYS } from '@gout/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';

const BENEFITS = [
  { key: 'comparison', icon: 'search' },
  { key: 'strength', icon: 'target' },
  { key: 'report', icon: 'fileText' },
] as const;

export function InsightsOffer(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon="lightbulb" title={t('insights.offer.title')}>
      <Card>
        {BENEFITS.map(({ key, icon }) => (
          <View key={key} style={layout.row}>
            <Icon name={icon} color="primary" />
            <Text style={layout.fill}>{t(`insights.offer.${key}`)}</Text>
          </View>
        ))}
      </Card>
      <Text variant="secondary" isCentered>
        {t('insights.offer.requirement', { requiredCount: MIN_TRIGGER_LOGGED_DAYS })}
      </Text>
    </EmptyState>
  );
}
