import type { LocalDate } from '@gout/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../i18n/LocaleProvider';
import { useHistoryFilter, useToday } from '../../state/useAppStores';
import { useDiaryView } from '../../state/useDiary';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

export const DAY_MARK_ICONS = {
  flare: { name: 'flame', color: 'high', size: SPACING.lg },
  logged: { name: 'check', color: 'primary', size: SPACING.lg },
} as const;

interface CalendarDayProps {
  date: LocalDate;
  isSelected: boolean;
  onSelect(date: LocalDate): void;
}

export function CalendarDay({ date, isSelected, onSelect }: CalendarDayProps): ReactElement {
  const { t } = useTranslation();
  const { formatter } = useLocale();
  const colors = useColors();
  const today = useToday();
  const isDateVisible = useHistoryFilter();
  const mark = useDiaryView((view) => {
    if (!view.isDayLogged(date) || !isDateVisible(date)) return null;
    return view.getDayLog(date).flare ? 'flare' : 'logged';
  });
  const dateText = formatter.formatDate(date, 'fullDate');
  return (
    <Touchable
      label={mark ? `${dateText}, ${t(`log.calendar.${mark}`)}` : dateText}
      aria-selected={isSelected}
      disabled={date > today && mark === null}
      onPress={() => onSelect(date)}
      style={[
        styles.day,
        { borderColor: isSelected ? colors.primary : colors.surface },
        date === today && { backgroundColor: colors.primaryTint },
      ]}
    >
      <Text variant={mark ? 'secondaryLabel' : 'secondary'}>{Number(date.slice(8))}</Text>
      <View style={styles.mark}>{mark && <Icon {...DAY_MARK_ICONS[mark]} />}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Seven columns of the default minimum width would overflow a 320-point screen.
  day: {
    minWidth: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.control,
  },
  mark: { height: SPACING.lg },
});
