import type { LabUnit, UrateReading } from '@gout/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../i18n/LocaleProvider';
import { useStackNavigation } from '../../routes';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { ReadingBadges } from './ReadingBadges';
import { SwipeActions } from './SwipeActions';
import { useDeleteLabResult } from './useDeleteLabResult';

interface LabResultRowProps {
  reading: UrateReading;
  unit: LabUnit;
}

export function LabResultRow({ reading, unit }: LabResultRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatter } = useLocale();
  const navigation = useStackNavigation();
  const deleteLabResult = useDeleteLabResult();
  const [isSwiped, setIsSwiped] = useState(false);
  const openEditor = (): void =>
    navigation.navigate('LabResultEditor', { labResultId: reading.id });

  const valueText = formatter.formatLabValue(reading.value, unit);
  const dateText = formatter.formatDate(reading.date);
  const enteredText =
    reading.enteredUnit !== unit &&
    t('labs.enteredAs', {
      value: formatter.formatLabValue(reading.enteredValue, reading.enteredUnit),
    });
  const labelParts = [
    valueText,
    t(`labs.statuses.${reading.status}`),
    dateText,
    reading.isNearFlare && t('labs.nearFlare'),
    enteredText,
  ].filter((part) => part !== false);

  return (
    <SwipeActions
      isOpen={isSwiped}
      onOpenChange={setIsSwiped}
      onEdit={openEditor}
      onDelete={() => deleteLabResult(reading.id)}
    >
      <Touchable
        label={formatter.formatList(labelParts)}
        // The release that ends a swipe is not a tap.
        onPress={isSwiped ? undefined : openEditor}
        style={[layout.row, styles.row]}
      >
        <View style={[layout.fill, layout.column]}>
          <View style={[layout.wrappingRow, styles.firstLine]}>
            <Text variant="label">{valueText}</Text>
            <Text variant="secondary">{dateText}</Text>
          </View>
          <ReadingBadges reading={reading} />
          {enteredText && <Text variant="secondary">{enteredText}</Text>}
        </View>
        <Icon name="chevronRight" size={20} />
      </Touchable>
    </SwipeActions>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  firstLine: { justifyContent: 'space-between' },
});
