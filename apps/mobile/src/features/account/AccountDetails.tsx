import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccountError } from '../../i18n/formatAccountError';
import { useStackNavigation } from '../../routes';
import { useServices } from '../../services/services';
import { useAppStores, useIsPremium } from '../../state/useAppStores';
import { Button } from '../../ui/Button';
import { Card, ListCard } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Heading, Text } from '../../ui/Text';
import { useShowToast } from '../../ui/Toast';
import { useAccountAction } from './useAccountAction';

export function AccountDetails({ email }: { email: string | null }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { dialogs } = useServices();
  const { account } = useAppStores();
  const isPremium = useIsPremium();
  const showToast = useShowToast();
  const { isBusy, errorMessage, runAction } = useAccountAction();

  async function deleteAccount(): Promise<AccountError | null> {
    const choice = await dialogs.showDialog({
      title: t('account.deleteAccount.title'),
      message: t('account.deleteAccount.message'),
      buttons: [
        { id: 'cancel', label: t('common.cancel'), style: 'cancel' },
        { id: 'delete', label: t('common.delete'), style: 'destructive' },
      ],
    });
    if (choice !== 'delete') return null;
    const result = await account.deleteAccount();
    if (!result.isOk) return result.error;
    showToast({ message: t('account.deleteAccount.done') });
    return null;
  }

  return (
    <Screen title={t('account.title')}>
      <Card>
        <Heading>{t('account.signedIn')}</Heading>
        <Text>{email ?? t('account.appleAccount')}</Text>
        <Text variant="secondary">
          {t(isPremium ? 'paywall.active' : 'account.sync.premiumRequired')}
        </Text>
        {!isPremium && (
          <Button
            variant="secondary"
            icon="sparkles"
            label={t('paywall.title')}
            onPress={() => navigation.navigate('Paywall')}
          />
        )}
      </Card>
      <ListCard>
        <ListRow
          icon="logOut"
          title={t('account.signOut')}
          subtitle={t('account.signOutHint')}
          accessory={null}
          isDisabled={isBusy}
          onPress={() => account.signOut()}
        />
        <ListRow
          icon="trash"
          title={t('account.deleteAccount.title')}
          accessory={null}
          isDestructive
          isDisabled={isBusy}
          onPress={() => void runAction(deleteAccount)}
        />
      </ListCard>
      {errorMessage && <Notice tone="error" message={errorMessage} />}
    </Screen>
  );
}
