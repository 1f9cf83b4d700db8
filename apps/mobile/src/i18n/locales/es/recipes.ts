import type { Messages } from '../../messages';

export const recipes: Messages['recipes'] = {
  title: 'Mis recetas',
  subtitle: 'Purinas por porción de lo que cocinas',
  emptyTitle: 'Aún no hay recetas',
  emptyMessage:
    'Anota los ingredientes de un plato para ver su valoración y sus purinas por porción.',
  newRecipe: 'Nueva receta',
  editRecipe: 'Editar receta',
  deleteRecipe: 'Eliminar receta',
  deleted: 'Receta eliminada. Los días anteriores no cambian.',
  name: 'Nombre de la receta',
  nameRequired: 'Ponle un nombre a la receta.',
  ingredients: 'Ingredientes',
  ingredientsRequired: 'Añade al menos un ingrediente.',
  addIngredient: 'Añadir ingrediente',
  removeIngredient: 'Quitar: {{name}}',
  gramUnit: 'g',
  yield: 'El plato terminado',
  addedWater: 'Agua añadida',
  addedWaterHint: 'Solo el agua que queda en el plato. 1 ml pesa 1 g.',
  finishedWeight: 'Peso final',
  finishedWeightHint: 'Todo el plato ya cocinado, sin la olla.',
  dryPrompt:
    'Los ingredientes secos absorben agua al cocinarse: {{names}}. Indica el agua añadida o el peso final, o la valoración será demasiado estricta.',
  portions: 'Porciones',
  perPortion: 'Purinas por porción ({{weight}})',
  fixErrors: 'Revisa los campos marcados.',
  finishedWeightTooLow:
    'Es mucho menos de lo que pesan los ingredientes. Indica el peso en gramos.',
  pickerHint: 'Elige la forma en que lo pesas: carne cruda o cocinada, arroz seco o cocido.',
  saveWithoutWater: 'Guardar sin agua',
};
