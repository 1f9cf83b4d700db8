import type { ProductId } from '@gout/protocol';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useStackNavigation } from '../../routes';
import { useAppStores } from '../../state/useAppStores';
import { Button } from '../../ui/Button';
import { LoadingState } from '../../ui/EmptyState';
import { FooterNotice } from '../../ui/FooterNotice';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Heading, Text } from '../../ui/Text';
import { FeatureList } from './FeatureList';
import { formatPlanPrice, PlanPicker } from './PlanPicker';
import { StoreDisclosure } from './StoreDisclosure';
import { useProducts } from './useProducts';
import { usePurchase } from './usePurchase';

export function PremiumOffer(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isSignedIn = useStore(useAppStores().session.state, ({ status }) => status === 'signedIn');
  const { products, reloadProducts } = useProducts();
  const { activeOperation, outcome, buyProduct, restorePurchases } = usePurchase();
  const [selectedId, setSelectedId] = useState<ProductId>('premium_yearly');
  const product = products?.find(({ productId }) => productId === selectedId) ?? products?.[0];
  const isError = outcome === 'failed' || outcome === 'restoreFailed';

  const footer = (
    <>
      {outcome && (
        <FooterNotice
          tone={isError ? 'error' : 'neutral'}
          message={t(`paywall.outcomes.${outcome}`)}
        />
      )}
      {product ? (
        <Button
          label={t('paywall.subscribe', { price: formatPlanPrice(t, product) })}
          isBusy={activeOperation === 'purchase'}
          isDisabled={activeOperation === 'restore' || outcome === 'unverified'}
          onPress={() => buyProduct(product.productId)}
        />
      ) : (
        <Button label={t('common.retry')} onPress={reloadProducts} />
      )}
    </>
  );
  return (
    <Screen footer={products && footer}>
      <Heading variant="title">{t('paywall.title')}</Heading>
      <Text color="textSecondary">{t('paywall.intro')}</Text>
      <FeatureList />
      {products === null && <LoadingState message={t('paywall.loadingPrices')} />}
      {products?.length === 0 && <Notice tone="error" message={t('paywall.storeUnavailable')} />}
      {products && product && (
        <PlanPicker products={products} selectedId={product.productId} onSelect={setSelectedId} />
      )}
      <Button
        variant="plain"
        label={t('paywall.restore')}
        isBusy={activeOperation === 'restore'}
        onPress={restorePurchases}
      />
      {!isSignedIn && (
        <Button
          variant="plain"
          label={t('paywall.signIn')}
          onPress={() => navigation.popTo('Account')}
        />
      )}
      <StoreDisclosure />
    </Screen>
  );
}
