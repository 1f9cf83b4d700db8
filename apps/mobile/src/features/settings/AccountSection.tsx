import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useStackNavigation } from '../../routes';
import { useAppStores, useIsPremium } from '../../state/useAppStores';
import { ListCard } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { SyncStatusCard } from './SyncStatusCard';

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { status, email } = useStore(useAppStores().session.state);
  const isPremium = useIsPremium();
  const accountName = email ?? t('account.appleAccount');
  return (
    <Section title={t('account.section')}>
      <ListCard>
        <ListRow
          icon="sparkles"
          title={t('paywall.title')}
          subtitle={t(isPremium ? 'account.premiumActive' : 'account.premiumOffer')}
          onPress={() => navigation.navigate('Paywall')}
        />
        <ListRow
          icon="user"
          title={t('account.title')}
          subtitle={status === 'signedIn' ? accountName : t('account.notSignedIn')}
          onPress={() => navigation.navigate('Account')}
        />
        {status === 'signedOut' && (
          <ListRow
            icon="refreshCw"
            title={t('account.sync.title')}
            subtitle={t(isPremium ? 'account.signIn' : 'labs.withPremium')}
            onPress={() => navigation.navigate(isPremium ? 'Account' : 'Paywall')}
          />
        )}
      </ListCard>
      {status !== 'signedOut' && <SyncStatusCard />}
    </Section>
  );
}
