import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';

const FEATURES = [
  { name: 'scan', icon: 'camera' },
  { name: 'insights', icon: 'lightbulb' },
  { name: 'report', icon: 'fileText' },
  { name: 'history', icon: 'history' },
  { name: 'sync', icon: 'refreshCw' },
] as const;

export function FeatureList(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      {FEATURES.map(({ name, icon }) => (
        <View key={name} accessible style={layout.row}>
          <Icon name={icon} color="primary" />
          <View style={layout.fill}>
            <Text>{t(`paywall.features.${name}`)}</Text>
            {name === 'insights' && (
              <Text variant="secondary">{t('paywall.insightsRequirement')}</Text>
            )}
          </View>
        </View>
      ))}
    </Card>
  );
}
