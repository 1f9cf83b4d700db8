import type { Food } from '@gout/catalog';
import type { LocalDate } from '@gout/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useLocale } from '../../i18n/LocaleProvider';
import { useStackNavigation, type StackScreenProps } from '../../routes';
import { useIsPremium } from '../../state/useAppStores';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { FoodSearchField } from '../../ui/FoodSearchField';
import { layout } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { SearchResults } from '../../ui/SearchResults';
import { FoodBrowser } from './FoodBrowser';
import { useFoodSearch } from './useFoodSearch';

const MAX_TITLE_FONT_SCALE = 1.4;

function FoodSearch({ title, logDate }: { title: string; logDate?: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isPremium = useIsPremium();
  const [query, setQuery] = useState('');
  const [isProtectiveOnly, setIsProtectiveOnly] = useState(false);
  const matches = useFoodSearch(query, isProtectiveOnly);

  function openFood(food: Food): void {
    navigation.navigate('FoodDetail', { foodId: food.id, logDate });
  }

  function openScan(): void {
    if (isPremium) navigation.navigate('Scan', { logDate });
    else navigation.navigate('Paywall');
  }

  return (
    <Screen title={title} isScrollable={false}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <FoodSearchField onChangeQuery={setQuery} />
        </View>
        <Button icon="camera" isIconOnly label={t('check.scanFood')} onPress={openScan} />
      </View>
      <View style={layout.row}>
        <Chip
          icon="shieldCheck"
          label={t('check.protectiveFoods')}
          isSelected={isProtectiveOnly}
          onPress={() => setIsProtectiveOnly(!isProtectiveOnly)}
        />
      </View>
      {matches ? (
        <SearchResults
          query={query}
          {...matches}
          noMatchHint={t(isProtectiveOnly ? 'check.noProtectiveMatchHint' : 'check.noMatchHint')}
          onPressFood={openFood}
        />
      ) : (
        <FoodBrowser logDate={logDate} onPressFood={openFood} />
      )}
    </Screen>
  );
}

export function CheckScreen(): ReactElement {
  const { t } = useTranslation();
  // At large text sizes, the title and the keyboard would leave no room for results.
  const hasTitle = useWindowDimensions().fontScale <= MAX_TITLE_FONT_SCALE;
  return <FoodSearch title={hasTitle ? t('check.title') : ''} />;
}

/** Check, opened from Log to add a food to the day shown there. */
export function FoodSearchScreen({ route }: StackScreenProps<'FoodSearch'>): ReactElement {
  const { t } = useTranslation();
  const { formatter } = useLocale();
  const { logDate } = route.params;
  const title = t('check.addFoodTitle', { date: formatter.formatDate(logDate, 'day') });
  return <FoodSearch title={title} logDate={logDate} />;
}
