import type { Food } from '@gout/catalog';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { EmptyState } from './EmptyState';
import { FoodList } from './FoodList';
import { Heading } from './Text';

interface SearchResultsProps {
  query: string;
  foods: Food[];
  isApproximate: boolean;
  noMatchHint?: string;
  onPressFood(food: Food): void;
}

export function SearchResults({
  query,
  foods,
  isApproximate,
  noMatchHint,
  onPressFood,
}: SearchResultsProps): ReactElement {
  const { t } = useTranslation();
  if (foods.length === 0) {
    return (
      <ScrollView keyboardDismissMode="on-drag">
        <EmptyState icon="searchX" title={t('check.noMatch')} message={noMatchHint} />
      </ScrollView>
    );
  }
  return (
    <>
      {isApproximate && <Heading>{t('check.didYouMean')}</Heading>}
      <FoodList foods={foods} query={query} onPressFood={onPressFood} />
    </>
  );
}
