import { MIN_TRIGGER_LOGGED_DAYS } from '@gout/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../routes';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';

export function LoggingProgress({ loggedDayCount }: { loggedDayCount: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const requiredCount = MIN_TRIGGER_LOGGED_DAYS;
  const label = t('insights.progress.loggedDays', { loggedDayCount, requiredCount });
  return (
    <EmptyState
      icon="calendar"
      title={t('insights.progress.title')}
      message={t('insights.progress.message')}
    >
      <Card>
        <Text variant="label">{label}</Text>
        <ProgressBar label={label} fraction={loggedDayCount / requiredCount} />
        <Button
          label={t('report.openLog')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Log' })}
        />
      </Card>
    </EmptyState>
  );
}
