import { listFoodsInCategory } from '@gout/catalog';
import { VERDICTS, type Verdict } from '@gout/domain';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackScreenProps } from '../../routes';
import { FoodList } from '../../ui/FoodList';
import { RadioGroup } from '../../ui/RadioGroup';
import { Screen } from '../../ui/Screen';

type VerdictFilter = Verdict | 'all';

export function FoodCategoryScreen({
  navigation,
  route,
}: StackScreenProps<'FoodCategory'>): ReactElement {
  const { t } = useTranslation();
  const { category, logDate } = route.params;
  const [filter, setFilter] = useState<VerdictFilter>('all');
  const allFoods = useMemo(() => listFoodsInCategory(category), [category]);
  const foods = useMemo(
    () => allFoods.filter((food) => filter === 'all' || food.verdict === filter),
    [allFoods, filter],
  );
  const verdicts = VERDICTS.filter((verdict) => allFoods.some((food) => food.verdict === verdict));

  return (
    <Screen title={t(`food.categories.${category}`)} isScrollable={false}>
      {verdicts.length > 1 && (
        <RadioGroup<VerdictFilter>
          label={t('check.verdictFilter')}
          isLabelHidden
          options={['all', ...verdicts]}
          value={filter}
          getOptionLabel={(option) =>
            t(option === 'all' ? 'check.allVerdicts' : `food.verdicts.${option}`)
          }
          onChange={setFilter}
        />
      )}
      <FoodList
        foods={foods}
        onPressFood={(food) => navigation.navigate('FoodDetail', { foodId: food.id, logDate })}
      />
    </Screen>
  );
}
