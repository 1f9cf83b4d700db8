import { MAX_PAIN, type LocalDate } from '@gout/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../ui/Chip';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { useDayLogField } from './useDayLogField';

const PAIN_LEVELS = Array.from({ length: MAX_PAIN + 1 }, (_, level) => level);

export function PainGrid({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const [pain, setPain] = useDayLogField(date, 'pain');
  return (
    <View style={layout.column}>
      <View style={layout.wrappingRow}>
        <Text variant="label">{t('log.pain')}</Text>
        <Text variant="secondary" style={layout.shrink}>
          {t('log.painHint')}
        </Text>
      </View>
      <View role="radiogroup" aria-label={t('log.pain')} style={styles.grid}>
        {PAIN_LEVELS.map((level) => (
          <Chip
            key={level}
            role="radio"
            label={String(level)}
            accessibilityLabel={t('log.painValue', { pain: level })}
            isSelected={level === pain}
            onPress={() => setPain(level)}
            style={styles.level}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  level: { width: '15.5%', paddingHorizontal: 0 },
});
