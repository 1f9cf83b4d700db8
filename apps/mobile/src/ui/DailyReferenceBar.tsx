import { DAILY_PURINE_REFERENCE_MG } from '@gout/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from './layout';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

export function DailyReferenceBar({ purineMg }: { purineMg: number }): ReactElement {
  const { t } = useTranslation();
  const fraction = purineMg / DAILY_PURINE_REFERENCE_MG;
  const label = t('food.referenceShare', {
    percent: Math.round(fraction * 100),
    referenceMg: DAILY_PURINE_REFERENCE_MG,
  });
  return (
    <View style={layout.column}>
      <ProgressBar label={label} fraction={fraction} />
      <Text variant="secondary">{label}</Text>
    </View>
  );
}
