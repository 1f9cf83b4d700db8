import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../routes';
import { ListCard } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { AccountSection } from './AccountSection';
import { DeleteDataRow } from './DeleteDataRow';
import { Preferences } from './Preferences';
import { TransferRows } from './TransferRows';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Screen title={t('settings.title')}>
      <Preferences />
      <AccountSection />
      <Section title={t('settings.data')}>
        <ListCard>
          <TransferRows />
          <DeleteDataRow />
        </ListCard>
      </Section>
      <Section title={t('settings.about')}>
        <ListCard>
          <ListRow
            icon="info"
            title={t('settings.disclaimer.title')}
            onPress={() => navigation.navigate('Disclaimer')}
          />
          <ListRow
            icon="bookOpen"
            title={t('settings.sources')}
            onPress={() => navigation.navigate('Sources')}
          />
        </ListCard>
      </Section>
    </Screen>
  );
}
