import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/LocaleProvider';
import { useStackNavigation } from '../../routes';
import { useIsPremium } from '../../state/useAppStores';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { LabResultList } from './LabResultList';
import { UrateSummary } from './UrateSummary';
import { useVisibleUrateSeries } from './useVisibleUrateSeries';

export function LabsScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatter } = useLocale();
  const navigation = useStackNavigation();
  const isPremium = useIsPremium();
  const { series, hiddenCount } = useVisibleUrateSeries();
  const hasResults = series.readings.length > 0;

  const footer = (
    <Button
      icon="plus"
      label={t('labs.addResult')}
      onPress={() => navigation.navigate('LabResultEditor', {})}
    />
  );
  return (
    <Screen title={t('labs.title')} footer={footer}>
      {hasResults ? (
        <UrateSummary series={series} />
      ) : (
        <EmptyState
          icon="flaskConical"
          title={t('labs.emptyTitle')}
          message={t('labs.emptyMessage')}
        />
      )}
      <ListCard>
        <ListRow
          icon="fileText"
          title={t('labs.report')}
          subtitle={isPremium ? undefined : t('labs.withPremium')}
          onPress={() => navigation.navigate(isPremium ? 'Report' : 'Paywall')}
        />
        <ListRow
          icon="target"
          title={t('labs.target')}
          subtitle={t('labs.targetValue', {
            value: formatter.formatLabValue(series.target, series.unit),
          })}
          onPress={() => navigation.navigate('LabTarget')}
        />
      </ListCard>
      {hasResults && <LabResultList series={series} hiddenCount={hiddenCount} />}
    </Screen>
  );
}
