import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAmountError } from '../../i18n/formatAmountError';
import { useLocale } from '../../i18n/LocaleProvider';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { RadioGroup } from '../../ui/RadioGroup';
import { Section } from '../../ui/Section';
import { Stepper } from '../../ui/Stepper';
import { TextField } from '../../ui/TextField';
import { MAX_PORTION_COUNT, type ParsedRecipeForm, type RecipeForm } from './recipeForm';

interface YieldFieldsProps {
  form: RecipeForm;
  parsedForm: ParsedRecipeForm;
  onChange(fields: Partial<RecipeForm>): void;
}

export function YieldFields({ form, parsedForm, onChange }: YieldFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { language, formatter } = useLocale();
  const { unhydratedFoods, yieldGrams, isFinishedWeightTooLow } = parsedForm;
  const names = formatter.formatList(unhydratedFoods.map((food) => food.names[language]));
  return (
    <Section title={t('recipes.yield')}>
      <Card>
        {unhydratedFoods.length > 0 && (
          <Notice tone="warning" message={t('recipes.dryPrompt', { names })} />
        )}
        <RadioGroup<RecipeForm['yieldMode']>
          label={t('recipes.yield')}
          isLabelHidden
          options={['addedWater', 'finishedWeight']}
          value={form.yieldMode}
          getOptionLabel={(yieldMode) => t(`recipes.${yieldMode}`)}
          onChange={(yieldMode) => onChange({ yieldMode })}
        />
        <TextField
          label={t(`recipes.${form.yieldMode}`)}
          hint={t(`recipes.${form.yieldMode}Hint`)}
          unit={t('recipes.gramUnit')}
          inputMode="decimal"
          value={form.yieldTextByMode[form.yieldMode]}
          error={
            isFinishedWeightTooLow
              ? t('recipes.finishedWeightTooLow')
              : formatAmountError(t, yieldGrams)
          }
          onChangeText={(text) =>
            onChange({ yieldTextByMode: { ...form.yieldTextByMode, [form.yieldMode]: text } })
          }
        />
        <Stepper
          label={t('recipes.portions')}
          value={form.portionCount}
          min={1}
          max={MAX_PORTION_COUNT}
          onChange={(portionCount) => onChange({ portionCount })}
        />
      </Card>
    </Section>
  );
}
