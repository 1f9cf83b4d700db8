import type { DoseChange, LocalDate } from '@gout/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLocale } from '../../i18n/LocaleProvider';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { layout } from '../../ui/layout';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { formatDose } from './formatDose';

interface DoseHistoryProps {
  doseHistory: DoseChange[];
  onRemove(date: LocalDate): void;
}

export function DoseHistory({ doseHistory, onRemove }: DoseHistoryProps): ReactElement {
  const { t } = useTranslation();
  const { formatter } = useLocale();
  return (
    <Section title={t('medications.doseHistory')}>
      <Card>
        {[...doseHistory].reverse().map((change) => (
          <View key={change.date} style={layout.row}>
            <View accessible style={layout.fill}>
              <Text variant="label">{formatDose(t, change)}</Text>
              <Text variant="secondary">{formatter.formatDate(change.date)}</Text>
            </View>
            <Button
              variant="plain"
              icon="x"
              isIconOnly
              label={t('medications.removeDoseChange', { date: formatter.formatDate(change.date) })}
              onPress={() => onRemove(change.date)}
            />
          </View>
        ))}
      </Card>
    </Section>
  );
}
