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

const MARK_SIZE = 18;

export function DayMark({ mark }: { mark: 'flare' | 'logged' | null }): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.mark}>
      {mark === 'flare' && <Icon name="flame" color="high" size={MARK_SIZE} />}
      {mark === 'logged' && <View style={[styles.dot, { backgroundColor: colors.primary }]} />}
    </View>
  );
}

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
  const dayOfMonth = Number(date.slice(8));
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
      <Text
        variant={mark ? 'secondaryLabel' : 'secondary'}
        color={mark === 'flare' ? 'high' : 'text'}
      >
        {dayOfMonth}
      </Text>
      <DayMark mark={mark} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Seven columns of the default minimum width would overflow a 320-point screen.
  day: {
    minWidth: 0,
    marginBottom: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.control,
  },
  mark: { height: MARK_SIZE, justifyContent: 'center' },
  dot: { width: SPACING.sm, height: SPACING.sm, borderRadius: RADIUS.round },
});
