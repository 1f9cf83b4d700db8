import { LAB_UNITS, UNIT_SYSTEMS } from '@gout/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { LANGUAGE_NAMES } from '../../i18n/createI18n';
import { formatLabUnit } from '../../i18n/Formatter';
import { useStackNavigation } from '../../routes';
import { THEME_SETTINGS } from '../../state/settingsStore';
import { useAppStores } from '../../state/useAppStores';
import { Card, ListCard } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { RadioGroup } from '../../ui/RadioGroup';

export function Preferences(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { settings } = useAppStores();
  const values = useStore(settings);
  return (
    <>
      <ListCard>
        <ListRow
          icon="languages"
          title={t('settings.language')}
          subtitle={LANGUAGE_NAMES[values.language]}
          onPress={() => navigation.navigate('Language')}
        />
        <ListRow
          icon="pill"
          title={t('medications.title')}
          onPress={() => navigation.navigate('Medications')}
        />
      </ListCard>
      <Card>
        <RadioGroup
          label={t('settings.theme')}
          options={THEME_SETTINGS}
          value={values.theme}
          getOptionLabel={(theme) => t(`settings.themes.${theme}`)}
          onChange={(theme) => settings.setState({ theme })}
        />
        <RadioGroup
          label={t('settings.servingUnits')}
          options={UNIT_SYSTEMS}
          value={values.unitSystem}
          getOptionLabel={(unitSystem) => t(`settings.unitSystems.${unitSystem}`)}
          onChange={(unitSystem) => settings.setState({ unitSystem })}
        />
        <RadioGroup
          label={t('settings.labUnit')}
          options={LAB_UNITS}
          value={values.labUnit}
          getOptionLabel={formatLabUnit}
          onChange={(labUnit) => settings.setState({ labUnit })}
        />
      </Card>
    </>
  );
}
