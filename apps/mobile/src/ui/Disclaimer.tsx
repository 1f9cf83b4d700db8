import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from './Card';
import { Text } from './Text';

export function Disclaimer(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Text>{t('settings.disclaimer.education')}</Text>
      <Text variant="label">{t('settings.disclaimer.treatment')}</Text>
    </Card>
  );
}
