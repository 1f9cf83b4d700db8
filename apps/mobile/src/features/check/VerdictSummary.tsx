import type { Food } from '@gout/catalog';
import { EVIDENCE_SOURCES, getVerdictReason, roundPurineMgPer100g } from '@gout/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLocale } from '../../i18n/LocaleProvider';
import { Badge, VerdictChip } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { listFoodTags } from '../../ui/foodTags';
import { layout } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { describeValueMethod } from './describeValueMethod';

export function VerdictSummary({ food }: { food: Food }): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const reason = getVerdictReason(food);
  const tags = listFoodTags(food);
  const badgeTags = tags.filter((tag) => tag !== 'protective' && tag !== 'highPurineServing');
  return (
    <Card>
      <VerdictChip verdict={food.verdict} isLarge />
      <Text>{t(`check.reasons.${reason === 'purines' ? food.verdict : reason}`)}</Text>
      <View>
        <Text variant="label">
          {t('check.per100g', { value: roundPurineMgPer100g(food.purineMgPer100g) })}
        </Text>
        <Text variant="secondary">{describeValueMethod(t, food, language)}</Text>
      </View>
      {badgeTags.length > 0 && (
        <View style={layout.wrappingRow}>
          {badgeTags.map((tag) => (
            <Badge key={tag} label={t(`food.tags.${tag}`)} />
          ))}
        </View>
      )}
      {tags.includes('highPurineServing') && (
        <Notice
          tone="warning"
          title={t('food.tags.highPurineServing')}
          message={t('check.highPurineServing')}
        />
      )}
      {food.protectiveKind && (
        <Notice
          tone="positive"
          icon="shieldCheck"
          title={t('food.tags.protective')}
          message={t(`check.evidence.${food.protectiveKind}`)}
          source={EVIDENCE_SOURCES[food.protectiveKind]}
        />
      )}
      {food.alcoholFlag && (
        <Notice message={t('check.evidence.alcohol')} source={EVIDENCE_SOURCES.alcohol} />
      )}
    </Card>
  );
}
