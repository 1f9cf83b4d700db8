import type { Messages } from '../../messages';

export const recipes: Messages['recipes'] = {
  title: 'Meine Rezepte',
  subtitle: 'Purine pro Portion Ihrer Gerichte',
  emptyTitle: 'Noch keine Rezepte',
  emptyMessage:
    'Tragen Sie die Zutaten eines Gerichts ein und sehen Sie Bewertung und Purine pro Portion.',
  newRecipe: 'Neues Rezept',
  editRecipe: 'Rezept bearbeiten',
  deleteRecipe: 'Rezept löschen',
  deleted: 'Rezept gelöscht. Frühere Tage bleiben unverändert.',
  name: 'Name des Rezepts',
  nameRequired: 'Geben Sie dem Rezept einen Namen.',
  ingredients: 'Zutaten',
  ingredientsRequired: 'Fügen Sie mindestens eine Zutat hinzu.',
  addIngredient: 'Zutat hinzufügen',
  removeIngredient: '{{name}} entfernen',
  gramUnit: 'g',
  yield: 'Das fertige Gericht',
  addedWater: 'Zugegebenes Wasser',
  addedWaterHint: 'Nur das Wasser, das im Gericht bleibt. 1 ml wiegt 1 g.',
  finishedWeight: 'Fertiggewicht',
  finishedWeightHint: 'Das ganze fertige Gericht, ohne Topf.',
  dryPrompt:
    'Trockene Zutaten nehmen beim Garen Wasser auf: {{names}}. Geben Sie das Wasser oder das Fertiggewicht an, sonst fällt die Bewertung zu streng aus.',
  portions: 'Portionen',
  perPortion: 'Purine pro Portion ({{weight}})',
  fixErrors: 'Prüfen Sie die markierten Felder.',
  finishedWeightTooLow:
    'Das ist weit weniger, als die Zutaten wiegen. Geben Sie das Gewicht in Gramm an.',
  pickerHint:
    'Wählen Sie die Form, die Sie abwiegen: Fleisch roh oder gegart, Reis trocken oder gekocht.',
  saveWithoutWater: 'Ohne Wasser speichern',
};
