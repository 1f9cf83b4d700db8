import { SOURCES, type Measurement } from '@gout/catalog';
import { getPurineVerdict } from '@gout/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';

export function MeasurementList({ measurements }: { measurements: Measurement[] }): ReactElement {
  const { t } = useTranslation();
  const sortedMeasurements = [...measurements].sort(
    (left, right) => left.purineMgPer100g - right.purineMgPer100g,
  );
  const values = measurements.map(({ purineMgPer100g }) => purineMgPer100g);
  const min = Math.min(...values);
  const max = Math.max(...values);
  const from = t(`food.verdicts.${getPurineVerdict(min)}`);
  const to = t(`food.verdicts.${getPurineVerdict(max)}`);
  return (
    <>
      {min !== max && <Text variant="secondary">{t('check.measurementRange', { min, max })}</Text>}
      {from !== to && <Notice message={t('check.spansVerdicts', { from, to })} />}
      {sortedMeasurements.map(({ sourceId, publishedName, purineMgPer100g }, index) => (
        <View key={index} accessible style={layout.wrappingRow}>
          <View style={layout.rowText}>
            <Text variant="secondary" color="text">
              {publishedName}
            </Text>
            <Text variant="secondary">{SOURCES[sourceId].shortName}</Text>
          </View>
          <Text variant="secondaryLabel">{t('food.milligrams', { value: purineMgPer100g })}</Text>
        </View>
      ))}
    </>
  );
}
