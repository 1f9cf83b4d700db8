import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/LocaleProvider';
import type { StackParams } from '../../routes';
import { useServices } from '../../services/services';
import { useAppStores } from '../../state/useAppStores';
import { useDiaryView } from '../../state/useDiary';
import { useDiscardPrompt } from '../../state/useDiscardPrompt';
import { useShowToast } from '../../ui/Toast';
import {
  createRecipeForm,
  parseRecipeForm,
  type ParsedRecipeForm,
  type RecipeForm,
} from './recipeForm';

interface RecipeEditor {
  form: RecipeForm;
  parsedForm: ParsedRecipeForm;
  foodIds: string[];
  isSubmitted: boolean;
  updateForm(fields: Partial<RecipeForm>): void;
  saveRecipe(): Promise<void>;
  deleteRecipe(): void;
}

export function useRecipeEditor(params: StackParams['RecipeEditor']): RecipeEditor {
  const { t } = useTranslation();
  const { language, formatter } = useLocale();
  const { device, dialogs } = useServices();
  const { diary } = useAppStores();
  const showToast = useShowToast();
  const [id] = useState(() => params.recipeId ?? device.createUuid());
  const storedRecipe = useDiaryView((view) =>
    view.listRecipes().find((recipe) => recipe.id === id),
  );
  const [initialForm] = useState(() => createRecipeForm(storedRecipe, formatter));
  const [form, setForm] = useState(initialForm);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const foodIds = params.foodIds ?? Object.keys(initialForm.gramsTextByFoodId);
  const parsedForm = parseRecipeForm(id, foodIds, form);
  const hasUnsavedInput = form !== initialForm || params.foodIds !== undefined;
  const closeScreen = useDiscardPrompt(
    hasUnsavedInput,
    t('common.discardPrompt', { returnObjects: true }),
  );

  async function confirmDryIngredients(): Promise<boolean> {
    const names = formatter.formatList(
      parsedForm.unhydratedFoods.map((food) => food.names[language]),
    );
    const choice = await dialogs.showDialog({
      title: t('recipes.addedWater'),
      message: t('recipes.dryPrompt', { names }),
      buttons: [
        { id: 'edit', label: t('common.discardPrompt.keep'), style: 'cancel' },
        { id: 'save', label: t('recipes.saveWithoutWater') },
      ],
    });
    return choice === 'save';
  }

  async function saveRecipe(): Promise<void> {
    const { recipe, unhydratedFoods } = parsedForm;
    setIsSubmitted(true);
    if (!recipe?.name) return;
    if (unhydratedFoods.length > 0 && !(await confirmDryIngredients())) return;
    if (diary.saveEntity('recipe', recipe)) closeScreen();
  }

  function deleteRecipe(): void {
    if (storedRecipe === undefined || !diary.deleteEntity('recipe', id)) return;
    showToast({
      message: t('recipes.deleted'),
      onUndo: () => diary.saveEntity('recipe', storedRecipe),
    });
    // The screen below the editor is the deleted recipe's Food Detail.
    closeScreen(2);
  }

  const updateForm = (fields: Partial<RecipeForm>): void => setForm({ ...form, ...fields });
  return { form, parsedForm, foodIds, isSubmitted, updateForm, saveRecipe, deleteRecipe };
}
