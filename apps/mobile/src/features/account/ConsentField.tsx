import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListCard } from '../../ui/Card';
import { layout } from '../../ui/layout';
import { SwitchRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { FieldError } from '../../ui/TextField';

interface ConsentFieldProps {
  hasConsent: boolean;
  isInvalid: boolean;
  onChange(hasConsent: boolean): void;
}

export function ConsentField({ hasConsent, isInvalid, onChange }: ConsentFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={layout.column}>
      <ListCard>
        <SwitchRow title={t('account.consent')} value={hasConsent} onChange={onChange} />
      </ListCard>
      <FieldError message={isInvalid ? t('account.consentRequired') : undefined} />
      <Text variant="secondary">{t('account.consentDetail')}</Text>
    </View>
  );
}
