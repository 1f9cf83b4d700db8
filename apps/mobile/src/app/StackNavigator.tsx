import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { AccountScreen } from '../features/account/AccountScreen';
import { FoodSearchScreen } from '../features/check/CheckScreen';
import { FoodCategoryScreen } from '../features/check/FoodCategoryScreen';
import { FoodDetailScreen } from '../features/check/FoodDetailScreen';
import { LabResultEditorScreen } from '../features/labs/LabResultEditorScreen';
import { LabTargetScreen } from '../features/labs/LabTargetScreen';
import { EpisodeDetailScreen } from '../features/log/EpisodeDetailScreen';
import { EpisodesScreen } from '../features/log/EpisodesScreen';
import { FoodEntryEditorScreen } from '../features/log/FoodEntryEditorScreen';
import { MedicationEditorScreen } from '../features/medications/MedicationEditorScreen';
import { MedicationsScreen } from '../features/medications/MedicationsScreen';
import { OnboardingScreen } from '../features/onboarding/OnboardingScreen';
import { PaywallScreen } from '../features/paywall/PaywallScreen';
import { IngredientPickerScreen } from '../features/recipes/IngredientPickerScreen';
import { RecipeEditorScreen } from '../features/recipes/RecipeEditorScreen';
import { RecipesScreen } from '../features/recipes/RecipesScreen';
import { ReportScreen } from '../features/report/ReportScreen';
import { ScanScreen } from '../features/scan/ScanScreen';
import { DisclaimerScreen } from '../features/settings/DisclaimerScreen';
import { LanguageScreen } from '../features/settings/LanguageScreen';
import { SourcesScreen } from '../features/settings/SourcesScreen';
import type { StackParams } from '../routes';
import { useSetting } from '../state/useAppStores';
import { useColors } from '../ui/theme';
import { CloseButton } from './CloseButton';
import { renderDiaryGate } from './DiaryGate';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

// An iOS sheet has no back button; on Android the navigation bar keeps its own.
const SHEET_OPTIONS = {
  presentation: 'modal',
  headerLeft: Platform.select({ ios: () => <CloseButton /> }),
} as const;

export function StackNavigator(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isDisclaimerAccepted = useSetting('disclaimerAccepted');
  const screenOptions = {
    headerShadowVisible: false,
    headerTintColor: colors.primary,
    headerTitleStyle: { color: colors.text },
    headerBackTitle: t('common.back'),
    // Each screen sets its own title through Screen.
    title: '',
  };

  if (!isDisclaimerAccepted) {
    return (
      <Stack.Navigator>
        <Stack.Screen
          name="Onboarding"
          component={OnboardingScreen}
          options={{ headerShown: false }}
        />
      </Stack.Navigator>
    );
  }
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="Tabs" component={TabNavigator} options={{ headerShown: false }} />
      <Stack.Screen name="FoodSearch" component={FoodSearchScreen} />
      <Stack.Screen name="FoodCategory" component={FoodCategoryScreen} />
      <Stack.Screen name="FoodDetail" component={FoodDetailScreen} />
      <Stack.Screen name="Scan" component={ScanScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="Language" component={LanguageScreen} />
      <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
      <Stack.Screen name="Sources" component={SourcesScreen} />
      <Stack.Group screenLayout={renderDiaryGate}>
        <Stack.Screen name="Recipes" component={RecipesScreen} />
        <Stack.Screen name="RecipeEditor" component={RecipeEditorScreen} />
        <Stack.Screen name="IngredientPicker" component={IngredientPickerScreen} />
        <Stack.Screen name="Episodes" component={EpisodesScreen} />
        <Stack.Screen name="EpisodeDetail" component={EpisodeDetailScreen} />
        <Stack.Screen name="Medications" component={MedicationsScreen} />
        <Stack.Screen name="MedicationEditor" component={MedicationEditorScreen} />
        <Stack.Screen name="Report" component={ReportScreen} />
      </Stack.Group>
      <Stack.Group screenOptions={SHEET_OPTIONS}>
        <Stack.Screen name="FoodEntryEditor" component={FoodEntryEditorScreen} />
        <Stack.Screen name="LabResultEditor" component={LabResultEditorScreen} />
        <Stack.Screen name="LabTarget" component={LabTargetScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
