import type { Food } from '@gout/catalog';
import { calculateServingPurineMg, type Verdict } from '@gout/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatServing, formatUnitCount } from '../i18n/formatServing';
import { useLocale } from '../i18n/LocaleProvider';
import { Badge, VerdictChip } from './Badge';
import { listFoodTags } from './foodTags';
import { layout } from './layout';
import { Text } from './Text';
import { SPACING } from './tokens';
import { Touchable } from './Touchable';

interface PurineRowProps {
  name: string;
  verdict: Verdict;
  purineMg: number;
  servingText: string;
  /** The serving as the screen reader speaks it. Defaults to `servingText`. */
  spokenServingText?: string;
  notes?: string[];
  warning?: string;
  onPress(): void;
}

/** A food with its verdict and the purines of a serving, as one accessible element. */
export function PurineRow({
  name,
  verdict,
  purineMg,
  servingText,
  spokenServingText = servingText,
  notes = [],
  warning,
  onPress,
}: PurineRowProps): ReactElement {
  const { t } = useTranslation();
  const spokenPurines = t('food.spokenMilligrams', { count: purineMg });
  const label = [
    name,
    t(`food.verdicts.${verdict}`),
    spokenServingText,
    spokenPurines,
    ...notes,
    ...(warning ? [warning] : []),
  ].join(', ');
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.row}>
      <View style={styles.line}>
        <Text variant="label" style={layout.rowText}>
          {name}
        </Text>
        <VerdictChip verdict={verdict} />
      </View>
      <View style={styles.line}>
        <Text variant="secondary" style={layout.rowText}>
          {[servingText, ...notes].join(' · ')}
        </Text>
        <Text variant="secondaryLabel">{t('food.milligrams', { value: purineMg })}</Text>
      </View>
      {warning ? <Badge tone="moderate" label={warning} /> : null}
    </Touchable>
  );
}

interface FoodRowProps {
  food: Food;
  /** Shown after the serving and the food's tags. */
  note?: string;
  onPress(food: Food): void;
}

/** Shows `food` with its default serving. */
export function FoodRow({ food, note, onPress }: FoodRowProps): ReactElement {
  const { t } = useTranslation();
  const { language, unitSystem } = useLocale();
  const [serving] = food.servings;
  const tags = listFoodTags(food);
  const tagLabels: string[] = tags
    .filter((tag) => tag !== 'highPurineServing')
    .map((tag) => t(`food.tags.${tag}`));
  return (
    <PurineRow
      name={food.names[language]}
      verdict={food.verdict}
      purineMg={calculateServingPurineMg(food.purineMgPer100g, serving.grams, 1)}
      servingText={formatServing(t, serving, 1, { category: food.category, unitSystem })}
      spokenServingText={formatUnitCount(t, serving, 1)}
      notes={note ? [...tagLabels, note] : tagLabels}
      warning={tags.includes('highPurineServing') ? t('food.tags.highPurineServing') : undefined}
      onPress={() => onPress(food)}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: SPACING.sm },
});
