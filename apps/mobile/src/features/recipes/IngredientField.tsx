import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatAmountError } from '../../i18n/formatAmountError';
import { formatServing } from '../../i18n/formatServing';
import { useLocale } from '../../i18n/LocaleProvider';
import { Button } from '../../ui/Button';
import { Input } from '../../ui/Input';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { FieldError } from '../../ui/TextField';
import type { ParsedIngredient } from './recipeForm';

interface IngredientFieldProps {
  ingredient: ParsedIngredient;
  onChangeGramsText(text: string): void;
  onRemove(): void;
}

export function IngredientField({
  ingredient,
  onChangeGramsText,
  onRemove,
}: IngredientFieldProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const { food, gramsText, grams } = ingredient;
  const name = food.names[language];
  const servingTexts = food.servings
    .filter(({ unitKey }) => unitKey !== 'gram')
    .map((serving) =>
      formatServing(t, serving, 1, { category: food.category, unitSystem: 'metric' }),
    );

  return (
    <View style={layout.column}>
      <View>
        <Text variant="label">{name}</Text>
        <Text variant="secondary">{servingTexts.join(' · ')}</Text>
      </View>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Input
            label={name}
            accessibilityHint={t('food.weightInGrams')}
            inputMode="decimal"
            selectTextOnFocus
            value={gramsText}
            isInvalid={!grams.isValid}
            onChangeText={onChangeGramsText}
            trailing={<Text variant="secondary">{t('recipes.gramUnit')}</Text>}
          />
        </View>
        <Button
          variant="plain"
          icon="trash"
          isIconOnly
          label={t('recipes.removeIngredient', { name })}
          onPress={onRemove}
        />
      </View>
      <FieldError message={formatAmountError(t, grams)} />
    </View>
  );
}
