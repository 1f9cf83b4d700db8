import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../routes';
import { useIsPremium } from '../../state/useAppStores';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { InsightsOffer } from './InsightsOffer';
import { TriggerResults } from './TriggerResults';

export function InsightsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isPremium = useIsPremium();
  const footer = isPremium ? (
    <Button
      variant="secondary"
      icon="fileText"
      label={t('labs.report')}
      onPress={() => navigation.navigate('Report')}
    />
  ) : (
    <Button label={t('report.seePremium')} onPress={() => navigation.navigate('Paywall')} />
  );
  return (
    <Screen title={t('common.tabs.Insights')} footer={footer}>
      {isPremium ? <TriggerResults /> : <InsightsOffer />}
      <Text variant="secondary" isCentered>
        {t('common.notMedicalAdvice')}
      </Text>
    </Screen>
  );
}
