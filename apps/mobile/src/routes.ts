import type { FoodCategory, LocalDate } from '@gout/domain';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabParams = {
  Check: undefined;
  Log: undefined;
  Insights: undefined;
  Labs: undefined;
  Settings: undefined;
};

/** `logDate` is the day that a food is added to. Without it, the food is added to today. */
export type StackParams = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  FoodSearch: { logDate: LocalDate };
  FoodCategory: { category: FoodCategory; logDate?: LocalDate };
  FoodDetail: { foodId: string; logDate?: LocalDate };
  Recipes: { logDate?: LocalDate };
  /** `foodIds` holds the ingredient list once it differs from the stored recipe. */
  RecipeEditor: { recipeId?: string; foodIds?: string[] };
  IngredientPicker: { foodIds: string[] };
  Scan: { logDate?: LocalDate };
  FoodEntryEditor: { date: LocalDate; foodEntryId: string };
  Episodes: undefined;
  EpisodeDetail: { startDate: LocalDate };
  Medications: undefined;
  MedicationEditor: { medicationId?: string };
  LabResultEditor: { labResultId?: string };
  LabTarget: undefined;
  Report: undefined;
  Paywall: undefined;
  Account: undefined;
  Language: undefined;
  Disclaimer: undefined;
  Sources: undefined;
};

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>;

export function useStackNavigation(): NativeStackNavigationProp<StackParams> {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}
