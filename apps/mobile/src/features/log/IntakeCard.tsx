import { MAX_ALCOHOL_DRINKS, MAX_WATER_GLASSES, type LocalDate } from '@gout/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/LocaleProvider';
import { Card, ListCard } from '../../ui/Card';
import { SwitchRow } from '../../ui/ListRow';
import { Stepper } from '../../ui/Stepper';
import { Text } from '../../ui/Text';
import { useDayLogField } from './useDayLogField';

function WaterStepper({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const { unitSystem } = useLocale();
  const [glassCount, setGlassCount] = useDayLogField(date, 'waterGlasses');
  return (
    <Stepper
      label={t('log.water')}
      hint={t(`log.waterHint.${unitSystem}`)}
      value={glassCount}
      max={MAX_WATER_GLASSES}
      onChange={setGlassCount}
      onClear={() => setGlassCount(null)}
    />
  );
}

function AlcoholStepper({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const [drinkCount, setDrinkCount] = useDayLogField(date, 'alcoholDrinks');
  return (
    <Stepper
      label={t('log.alcohol')}
      hint={t('log.alcoholUnit')}
      value={drinkCount}
      max={MAX_ALCOHOL_DRINKS}
      onChange={setDrinkCount}
    />
  );
}

function RedMeatRow({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const [hasRedMeat, setHasRedMeat] = useDayLogField(date, 'redMeat');
  return (
    <SwitchRow
      icon="beef"
      title={t('food.tags.redMeat')}
      value={hasRedMeat}
      onChange={setHasRedMeat}
    />
  );
}

export function IntakeCard({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const { unitSystem } = useLocale();
  return (
    <ListCard>
      <Card>
        <WaterStepper date={date} />
        <AlcoholStepper date={date} />
        <Text variant="secondary">{t(`log.alcoholHint.${unitSystem}`)}</Text>
      </Card>
      <RedMeatRow date={date} />
    </ListCard>
  );
}
