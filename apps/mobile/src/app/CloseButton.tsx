import { HeaderButton } from '@react-navigation/elements';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../routes';
import { Icon } from '../ui/Icon';

export function CloseButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <HeaderButton accessibilityLabel={t('common.close')} onPress={() => navigation.goBack()}>
      <Icon name="x" color="primary" size={28} />
    </HeaderButton>
  );
}
