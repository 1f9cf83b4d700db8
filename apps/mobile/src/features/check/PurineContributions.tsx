import { listPurineContributions, type Food } from '@gout/catalog';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLocale } from '../../i18n/LocaleProvider';
import { Card } from '../../ui/Card';
import { layout } from '../../ui/layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

const MIN_LISTED_SHARE = 0.01;

export function PurineContributions({ food }: { food: Food }): ReactElement | null {
  const { t } = useTranslation();
  const { language, formatter } = useLocale();
  const contributions = listPurineContributions(food);
  if (contributions.length < 2) return null;

  const minorNames = contributions
    .filter(({ share }) => share < MIN_LISTED_SHARE)
    .map((contribution) => contribution.food.names[language]);
  return (
    <Section title={t('check.contributions')}>
      <Card>
        {contributions
          .filter(({ share }) => share >= MIN_LISTED_SHARE)
          .map(({ food: { id, names }, share }) => (
            <View key={id} style={layout.column}>
              <View style={layout.row}>
                <Text style={layout.fill}>{names[language]}</Text>
                <Text variant="label">
                  {t('check.percent', { value: Math.round(share * 100) })}
                </Text>
              </View>
              <ProgressBar label={names[language]} fraction={share} />
            </View>
          ))}
        {minorNames.length > 0 && (
          <Text variant="secondary">
            {t('check.minorIngredients', { names: formatter.formatList(minorNames) })}
          </Text>
        )}
      </Card>
    </Section>
  );
}
