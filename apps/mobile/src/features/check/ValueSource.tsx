import { getFood, SOURCES, type Food, type SourceId } from '@gout/catalog';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/LocaleProvider';
import { Card, Divider } from '../../ui/Card';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { describeValueMethod, findBaseFood } from './describeValueMethod';
import { MeasurementList } from './MeasurementList';

/** Lists every table that the value of `food` depends on, with repeats. */
function listSourceIds(food: Food): SourceId[] {
  switch (food.valueMethod) {
    case 'measured':
      return food.measurements.map(({ sourceId }) => sourceId);
    case 'imputed':
      return listSourceIds(getFood(food.similarFoodId));
    case 'calculated':
      return food.ingredients.flatMap(({ foodId }) => listSourceIds(getFood(foodId)));
    case 'assumedZero':
      return [];
  }
}

/** Explains each step from `food` back to its measurements. */
function Derivation({ food }: { food: Food }): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const baseFood = findBaseFood(food);
  return (
    <>
      {food.valueMethod === 'measured' && <MeasurementList measurements={food.measurements} />}
      {food.valueMethod === 'imputed' && <Text variant="secondary">{t('check.imputedNote')}</Text>}
      {food.valueMethod === 'calculated' && (
        <Text variant="secondary">{t(`check.recipeOrigins.${food.recipeOrigin}`)}</Text>
      )}
      {baseFood && (
        <>
          <Text variant="label">{`${baseFood.names[language]} · ${describeValueMethod(t, baseFood, language)}`}</Text>
          <Derivation food={baseFood} />
        </>
      )}
    </>
  );
}

export function ValueSource({ food }: { food: Food }): ReactElement | null {
  const { t } = useTranslation();
  if (food.valueMethod === 'assumedZero') return null;
  const sourceIds = [...new Set(listSourceIds(food))];
  return (
    <Section title={t('check.sourceTitle')}>
      <Card>
        <Derivation food={food} />
        {sourceIds.length > 0 && <Divider />}
        {sourceIds.map((sourceId) => (
          <Text key={sourceId} variant="secondary" selectable>
            {SOURCES[sourceId].citation}
          </Text>
        ))}
      </Card>
    </Section>
  );
}
