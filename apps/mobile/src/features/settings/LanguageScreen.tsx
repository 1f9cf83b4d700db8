import { LANGUAGES } from '@gout/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES } from '../../i18n/createI18n';
import { useAppStores, useSetting } from '../../state/useAppStores';
import { ListCard } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';

export function LanguageScreen(): ReactElement {
  const { t } = useTranslation();
  const { settings } = useAppStores();
  const currentLanguage = useSetting('language');
  return (
    <Screen title={t('settings.language')}>
      <ListCard>
        {LANGUAGES.map((language) => (
          <ListRow
            key={language}
            role="radio"
            aria-checked={language === currentLanguage}
            accessibilityLanguage={language}
            title={LANGUAGE_NAMES[language]}
            accessory={language === currentLanguage && <Icon name="check" color="primary" />}
            onPress={() => settings.setState({ language })}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
