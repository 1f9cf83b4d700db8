import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Disclaimer } from '../../ui/Disclaimer';
import { Screen } from '../../ui/Screen';

export function DisclaimerScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.disclaimer.title')}>
      <Disclaimer />
    </Screen>
  );
}
