import { BODY_SIDES, JOINT_KINDS, type LocalDate } from '@gout/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../i18n/LocaleProvider';
import { Chip } from '../../ui/Chip';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { SPACING, TOUCH_TARGET } from '../../ui/tokens';
import { CarryOverRow } from './CarryOverRow';
import { toggleId } from './toggleId';
import { useCarryOverJoints } from './useCarryOverJoints';
import { useDayLogField } from './useDayLogField';

/** Starts collapsed if `date` has joints or can copy those of the previous day. */
export function JointGrid({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const { formatter } = useLocale();
  const [joints, setJoints] = useDayLogField(date, 'joints');
  const previousJoints = useCarryOverJoints(date);
  const [isExpanded, setIsExpanded] = useState(joints.length + previousJoints.length === 0);
  return (
    <>
      <ListRow
        title={t('log.joints')}
        // A summary that grows above the expanded grid would move the chips between two taps.
        subtitle={isExpanded ? undefined : formatter.formatJoints(joints)}
        aria-expanded={isExpanded}
        accessory={
          <View style={isExpanded && styles.rotated}>
            <Icon name="chevronDown" size={20} />
          </View>
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {!isExpanded && <CarryOverRow date={date} title={t('log.sameJoints')} />}
      {isExpanded && (
        <View style={styles.grid}>
          {JOINT_KINDS.map((kind) => (
            <View key={kind} style={[layout.wrappingRow, styles.row]}>
              <Text>{t(`log.jointKinds.${kind}`)}</Text>
              <View style={styles.sides}>
                {BODY_SIDES.map((side) => (
                  <Chip
                    key={side}
                    label={t(`log.sides.${side}`)}
                    accessibilityLabel={t(`diary.joints.${side}-${kind}`)}
                    isSelected={joints.includes(`${side}-${kind}`)}
                    onPress={() => setJoints(toggleId(joints, `${side}-${kind}`))}
                    style={styles.side}
                  />
                ))}
              </View>
            </View>
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  rotated: { transform: [{ rotate: '180deg' }] },
  grid: { gap: SPACING.xs, padding: SPACING.lg, paddingTop: 0 },
  row: { justifyContent: 'space-between' },
  sides: { flexDirection: 'row', gap: SPACING.xs },
  side: { minWidth: TOUCH_TARGET.button + SPACING.xxl, paddingHorizontal: SPACING.sm },
});
