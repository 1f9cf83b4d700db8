import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation, type StackScreenProps } from '../../routes';
import { Button } from '../../ui/Button';

/** Returns to Check, keeping the day that the food is added to. */
export function SearchButton({ variant }: { variant: 'primary' | 'plain' }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { logDate } = useRoute<StackScreenProps<'Scan'>['route']>().params;

  function openSearch(): void {
    if (logDate) navigation.popTo('FoodSearch', { logDate });
    else navigation.popTo('Tabs', { screen: 'Check' });
  }

  return <Button variant={variant} icon="search" label={t('scan.search')} onPress={openSearch} />;
}
