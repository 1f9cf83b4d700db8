import { createRecipeFood } from '@gout/catalog';
import { calculateServingPurineMg, roundPurineMgPer100g, type Recipe } from '@gout/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatWeight } from '../../i18n/formatServing';
import { useLocale } from '../../i18n/LocaleProvider';
import { VerdictChip } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { DailyReferenceBar } from '../../ui/DailyReferenceBar';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';

export function RecipeResult({ recipe }: { recipe: Recipe }): ReactElement {
  const { t } = useTranslation();
  const { unitSystem } = useLocale();
  const { servings, category, purineMgPer100g, verdict } = createRecipeFood(recipe);
  const portionGrams = servings[0].grams;
  const purineMg = calculateServingPurineMg(purineMgPer100g, portionGrams, 1);
  const weight = formatWeight(t, portionGrams, { category, unitSystem });
  return (
    <Card>
      <View accessible>
        <Text variant="secondary">{t('recipes.perPortion', { weight })}</Text>
        <Text variant="display">{t('food.milligrams', { value: purineMg })}</Text>
      </View>
      <View accessible style={layout.wrappingRow}>
        <VerdictChip verdict={verdict} />
        <Text variant="secondary">
          {t('check.per100g', { value: roundPurineMgPer100g(purineMgPer100g) })}
        </Text>
      </View>
      <DailyReferenceBar purineMg={purineMg} />
    </Card>
  );
}
