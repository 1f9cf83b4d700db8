import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackScreenProps } from '../../routes';
import { useIsPremium } from '../../state/useAppStores';
import { useDiaryLoadState } from '../../state/useDiary';
import { Button } from '../../ui/Button';
import { EmptyState, LoadingState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ReportForm } from './ReportForm';

export function ReportScreen({ navigation }: StackScreenProps<'Report'>): ReactElement {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const loadState = useDiaryLoadState();

  if (!isPremium) {
    const footer = (
      <Button label={t('report.seePremium')} onPress={() => navigation.navigate('Paywall')} />
    );
    return (
      <Screen title={t('report.title')} footer={footer}>
        <EmptyState icon="lock" title={t('labs.withPremium')} message={t('report.introduction')} />
      </Screen>
    );
  }
  if (loadState !== 'loaded') {
    return (
      <Screen title={t('report.title')}>
        <LoadingState message={t('common.loading')} />
      </Screen>
    );
  }
  return <ReportForm />;
}
