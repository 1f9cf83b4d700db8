import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../routes';
import { useServices } from '../../services/services';
import { useIsPremium } from '../../state/useAppStores';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Heading } from '../../ui/Text';
import { useShowToast } from '../../ui/Toast';
import { FeatureList } from './FeatureList';
import { PremiumOffer } from './PremiumOffer';
import { StoreDisclosure } from './StoreDisclosure';

function ActiveSubscription(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { billing } = useServices();
  const showToast = useShowToast();

  function manageSubscription(): void {
    billing
      .openSubscriptionSettings()
      .catch(() => showToast({ message: t('paywall.storeUnavailable'), isError: true }));
  }

  return (
    <Screen footer={<Button label={t('paywall.continue')} onPress={navigation.goBack} />}>
      <Heading variant="title">{t('paywall.title')}</Heading>
      <Notice tone="positive" message={t('paywall.active')} />
      <FeatureList />
      <Button variant="secondary" label={t('paywall.manage')} onPress={manageSubscription} />
      <StoreDisclosure />
    </Screen>
  );
}

export function PaywallScreen(): ReactElement {
  return useIsPremium() ? <ActiveSubscription /> : <PremiumOffer />;
}
