import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackScreenProps } from '../../routes';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { FieldError, TextField } from '../../ui/TextField';
import { IngredientField } from './IngredientField';
import { MAX_INGREDIENT_COUNT, MAX_NAME_LENGTH } from './recipeForm';
import { RecipeResult } from './RecipeResult';
import { useRecipeEditor } from './useRecipeEditor';
import { YieldFields } from './YieldFields';

export function RecipeEditorScreen({
  navigation,
  route,
}: StackScreenProps<'RecipeEditor'>): ReactElement {
  const { t } = useTranslation();
  const { form, parsedForm, foodIds, isSubmitted, updateForm, saveRecipe, deleteRecipe } =
    useRecipeEditor(route.params);
  const isNew = route.params.recipeId === undefined;

  const footer = (
    <>
      {isSubmitted && !parsedForm.recipe?.name && <FieldError message={t('recipes.fixErrors')} />}
      <Button label={t('common.save')} onPress={saveRecipe} />
    </>
  );
  return (
    <Screen title={t(isNew ? 'recipes.newRecipe' : 'recipes.editRecipe')} footer={footer}>
      <TextField
        label={t('recipes.name')}
        defaultValue={form.name}
        maxLength={MAX_NAME_LENGTH}
        error={isSubmitted && form.name.trim() === '' ? t('recipes.nameRequired') : undefined}
        onChangeText={(name) => updateForm({ name })}
      />
      <Section title={t('recipes.ingredients')}>
        <Card>
          {parsedForm.ingredients.map((ingredient) => (
            <IngredientField
              key={ingredient.food.id}
              ingredient={ingredient}
              onChangeGramsText={(text) =>
                updateForm({
                  gramsTextByFoodId: { ...form.gramsTextByFoodId, [ingredient.food.id]: text },
                })
              }
              onRemove={() =>
                navigation.setParams({ foodIds: foodIds.filter((id) => id !== ingredient.food.id) })
              }
            />
          ))}
          {isSubmitted && foodIds.length === 0 && (
            <FieldError message={t('recipes.ingredientsRequired')} />
          )}
          <Button
            variant="secondary"
            icon="plus"
            label={t('recipes.addIngredient')}
            isDisabled={foodIds.length >= MAX_INGREDIENT_COUNT}
            onPress={() => navigation.navigate('IngredientPicker', { foodIds })}
          />
        </Card>
      </Section>
      <YieldFields form={form} parsedForm={parsedForm} onChange={updateForm} />
      {parsedForm.recipe && <RecipeResult recipe={parsedForm.recipe} />}
      {!isNew && (
        <Button
          variant="destructive"
          icon="trash"
          label={t('recipes.deleteRecipe')}
          onPress={deleteRecipe}
        />
      )}
    </Screen>
  );
}
