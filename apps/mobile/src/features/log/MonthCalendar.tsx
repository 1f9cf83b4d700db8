import { addMonths, getMonthStart, listCalendarWeeks, type LocalDate } from '@gout/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../i18n/LocaleProvider';
import { getRegionCode } from '../../services/device';
import { useServices } from '../../services/services';
import { useAppStores, useToday } from '../../state/useAppStores';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { layout } from '../../ui/layout';
import { Heading, Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { CalendarDay, DayMark } from './CalendarDay';

interface MonthCalendarProps {
  selectedDate: LocalDate;
  onSelect(date: LocalDate): void;
}

export function MonthCalendar({ selectedDate, onSelect }: MonthCalendarProps): ReactElement {
  const { t } = useTranslation();
  const { formatter } = useLocale();
  const { device } = useServices();
  const { view } = useAppStores().diary;
  const today = useToday();
  const [monthStart, setMonthStart] = useState(getMonthStart(selectedDate));
  const nextMonthStart = addMonths(monthStart, 1);
  const hasNextMonth = [today, ...view.listLoggedDates()].some((date) => date >= nextMonthStart);
  const weeks = listCalendarWeeks(monthStart, getRegionCode(device));
  return (
    <Card style={styles.calendar}>
      <View style={styles.row}>
        <Button
          variant="plain"
          icon="chevronLeft"
          isIconOnly
          label={t('log.calendar.previousMonth')}
          onPress={() => setMonthStart(addMonths(monthStart, -1))}
        />
        <Heading variant="label" isCentered accessibilityLiveRegion="polite" style={layout.fill}>
          {formatter.formatDate(monthStart, 'month')}
        </Heading>
        <Button
          variant="plain"
          icon="chevronRight"
          isIconOnly
          label={t('log.calendar.nextMonth')}
          isDisabled={!hasNextMonth}
          onPress={() => setMonthStart(nextMonthStart)}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {weeks[0]?.map((date) => (
          <Text key={date} variant="secondary" isCentered style={layout.fill}>
            {formatter.formatDate(date, 'weekdayInitial')}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.row}>
          {week.map((date) => (
            <View key={date} style={layout.fill}>
              {getMonthStart(date) === monthStart && (
                <CalendarDay date={date} isSelected={date === selectedDate} onSelect={onSelect} />
              )}
            </View>
          ))}
        </View>
      ))}
      <View aria-hidden style={[layout.wrappingRow, styles.legend]}>
        {(['flare', 'logged'] as const).map((mark) => (
          <View key={mark} style={layout.wrappingRow}>
            <DayMark mark={mark} />
            <Text variant="secondary">{t(`log.calendar.${mark}`)}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The full screen width keeps each day at least 44 points wide on a 320-point screen.
  calendar: { marginHorizontal: -SPACING.lg, padding: SPACING.xs, gap: 0, borderRadius: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  legend: { justifyContent: 'center', columnGap: SPACING.xl, padding: SPACING.sm },
});
