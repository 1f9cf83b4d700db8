import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/services';
import { useOpenLegalPage } from '../../state/useOpenLegalPage';
import { ListCard } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { useShowToast } from '../../ui/Toast';

const STORE_NAMES = { ios: 'App Store', android: 'Google Play' };
const LEGAL_PAGES = ['terms', 'privacy'] as const;

export function StoreDisclosure(): ReactElement {
  const { t } = useTranslation();
  const { platform } = useServices().billing;
  const showToast = useShowToast();
  const openLegalPage = useOpenLegalPage(() => showToast({ message: t('paywall.linkFailed') }));
  return (
    <>
      <Text variant="secondary">{t('paywall.disclosure', { store: STORE_NAMES[platform] })}</Text>
      <ListCard>
        {LEGAL_PAGES.map((page) => (
          <ListRow
            key={page}
            role="link"
            title={t(`paywall.${page}`)}
            accessory={<Icon name="externalLink" size={20} />}
            onPress={() => openLegalPage(page)}
          />
        ))}
      </ListCard>
    </>
  );
}
