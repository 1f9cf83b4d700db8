import { getFood, type Food, type Product } from '@gout/catalog';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { FoodRow } from '../../ui/FoodRow';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { PackageVerdict } from './PackageVerdict';

const MAIN_FOOD_COUNT = 3;

interface ProductResultProps {
  product: Product;
  onPressFood(food: Food): void;
  onScanIngredients(): void;
}

export function ProductResult({
  product: { name, verdict, flags, foodIds },
  onPressFood,
  onScanIngredients,
}: ProductResultProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <PackageVerdict
        name={name}
        verdict={verdict}
        flags={flags}
        noVerdictReason="unknownMainIngredient"
      />
      {foodIds.length > 0 && (
        <Section title={t('scan.package.mainFoods')}>
          <ListCard>
            {foodIds.slice(0, MAIN_FOOD_COUNT).map((foodId) => (
              <FoodRow key={foodId} food={getFood(foodId)} onPress={onPressFood} />
            ))}
          </ListCard>
        </Section>
      )}
      <Button
        variant="plain"
        icon="camera"
        label={t('scan.scanIngredients')}
        onPress={onScanIngredients}
      />
      <Text variant="secondary">{t('settings.credits.barcodes')}</Text>
      <Text variant="secondary">{t('common.notMedicalAdvice')}</Text>
    </>
  );
}
