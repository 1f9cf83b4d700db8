import { toLocalDate } from '@gout/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { formatAccountError } from '../../i18n/formatAccountError';
import { useLocale } from '../../i18n/LocaleProvider';
import { useStackNavigation } from '../../routes';
import { useServices } from '../../services/services';
import { useUnsyncedCount } from '../../state/sync/useUnsyncedCount';
import { useAppStores, useIsPremium } from '../../state/useAppStores';
import { useDiaryLoadState } from '../../state/useDiary';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';

const MS_PER_MINUTE = 60_000;

export function SyncStatusCard(): ReactElement {
  const { t } = useTranslation();
  const { formatter } = useLocale();
  const navigation = useStackNavigation();
  const { clock } = useServices();
  const { session, syncScheduler } = useAppStores();
  const { status, syncCompletedAt } = useStore(session.state);
  const { isSyncing, error } = useStore(syncScheduler.status);
  const isPremium = useIsPremium();
  const loadState = useDiaryLoadState();
  const unsyncedCount = useUnsyncedCount();

  function describePauseCause(): string | null {
    if (status === 'expired') return t('account.errors.sessionExpired');
    if (!isPremium || error === 'entitlementRequired') return t('account.sync.premiumRequired');
    if (loadState === 'failed') return t('common.unreadableDiary.title');
    if (error === 'offline' || error === 'timeout') return t('account.sync.unreachable');
    return error && formatAccountError(t, error);
  }

  function describeLastSync(): string {
    if (syncCompletedAt === null) return t('account.sync.never');
    const offsetMinutes = clock.getUtcOffsetMinutes();
    const localTimestamp = new Date(syncCompletedAt + offsetMinutes * MS_PER_MINUTE).toISOString();
    return t('account.sync.lastSync', {
      date: formatter.formatDate(toLocalDate(syncCompletedAt, offsetMinutes)),
      time: formatter.formatTime(localTimestamp.slice(11, 16)),
    });
  }

  function resumeSync(): void {
    if (status === 'expired') navigation.navigate('Account');
    else if (!isPremium) navigation.navigate('Paywall');
    else void syncScheduler.syncDiary();
  }

  const pauseCause = describePauseCause();
  const syncLabel = t(isSyncing ? 'account.sync.inProgress' : 'account.sync.now');
  return (
    <Card>
      <View style={layout.row}>
        <Icon name={pauseCause ? 'cloudOff' : 'cloudCheck'} color="primary" />
        <Text variant="label" style={layout.fill}>
          {t(pauseCause ? 'account.sync.paused' : 'account.sync.title')}
        </Text>
      </View>
      {pauseCause && (
        <Text variant="secondary" color="text">
          {pauseCause}
        </Text>
      )}
      <View accessible>
        <Text variant="secondary">{describeLastSync()}</Text>
        <Text variant="secondary">{t('account.sync.unsynced', { count: unsyncedCount })}</Text>
      </View>
      <Button
        variant="secondary"
        label={status === 'expired' ? t('account.signIn') : syncLabel}
        isBusy={isSyncing}
        onPress={resumeSync}
      />
    </Card>
  );
}
