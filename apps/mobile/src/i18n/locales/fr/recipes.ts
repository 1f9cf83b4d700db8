import type { Messages } from '../../messages';

export const recipes: Messages['recipes'] = {
  title: 'Mes recettes',
  subtitle: 'Les purines par portion de vos plats',
  emptyTitle: 'Aucune recette pour l’instant',
  emptyMessage:
    'Listez les ingrédients d’un plat pour voir son verdict et ses purines par portion.',
  newRecipe: 'Nouvelle recette',
  editRecipe: 'Modifier la recette',
  deleteRecipe: 'Supprimer la recette',
  deleted: 'Recette supprimée. Les jours passés sont inchangés.',
  name: 'Nom de la recette',
  nameRequired: 'Donnez un nom à la recette.',
  ingredients: 'Ingrédients',
  ingredientsRequired: 'Ajoutez au moins un ingrédient.',
  addIngredient: 'Ajouter un ingrédient',
  removeIngredient: 'Retirer : {{name}}',
  gramUnit: 'g',
  yield: 'Le plat terminé',
  addedWater: 'Eau ajoutée',
  addedWaterHint: 'Seulement l’eau qui reste dans le plat. 1 mL pèse 1 g.',
  finishedWeight: 'Poids final',
  finishedWeightHint: 'Le plat cuit entier, sans le récipient.',
  dryPrompt:
    'Les ingrédients secs absorbent de l’eau à la cuisson : {{names}}. Indiquez l’eau ajoutée ou le poids final, sinon le verdict sera trop sévère.',
  portions: 'Portions',
  perPortion: 'Purines par portion ({{weight}})',
  fixErrors: 'Vérifiez les champs signalés.',
  finishedWeightTooLow:
    'C’est bien moins que le poids des ingrédients. Indiquez le poids en grammes.',
  pickerHint: 'Choisissez la forme que vous pesez : viande crue ou cuite, riz sec ou cuit.',
  saveWithoutWater: 'Enregistrer sans eau',
};
