import { addDays, type LocalDate } from '@gout/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../i18n/LocaleProvider';
import { useToday } from '../../state/useAppStores';
import { useDiaryView } from '../../state/useDiary';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { MonthCalendar } from './MonthCalendar';

interface DateSwitcherProps {
  date: LocalDate;
  onChange(date: LocalDate): void;
}

export function DateSwitcher({ date, onChange }: DateSwitcherProps): ReactElement {
  const { t } = useTranslation();
  const { formatter } = useLocale();
  const today = useToday();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const nextDate = addDays(date, 1);
  const isNextDayLogged = useDiaryView((view) => view.isDayLogged(nextDate));

  function formatTitle(): string {
    if (date === today) return t('log.today');
    return nextDate === today ? t('log.yesterday') : formatter.formatDate(date, 'weekdayAndDay');
  }

  function selectDate(selectedDate: LocalDate): void {
    setIsCalendarOpen(false);
    onChange(selectedDate);
  }

  const title = formatTitle();
  const isTitleRelative = date === today || nextDate === today;
  const subtitle = formatter.formatDate(date, isTitleRelative ? 'weekdayAndDay' : 'shortMonth');
  return (
    <>
      <View style={styles.row}>
        <Button
          variant="secondary"
          icon="chevronLeft"
          isIconOnly
          label={t('log.previousDay')}
          onPress={() => selectDate(date > today ? today : addDays(date, -1))}
        />
        <Touchable
          label={t('log.calendar.open', { date: `${title}, ${subtitle}` })}
          aria-expanded={isCalendarOpen}
          aria-live="polite"
          onPress={() => setIsCalendarOpen(!isCalendarOpen)}
          style={layout.fill}
        >
          <Text variant="heading" isCentered>
            {title}
          </Text>
          <View style={styles.row}>
            <Icon name="calendar" color="primary" size={18} />
            <Text variant="secondaryLabel" color="primary" isCentered style={layout.shrink}>
              {subtitle}
            </Text>
          </View>
        </Touchable>
        <Button
          variant="secondary"
          icon="chevronRight"
          isIconOnly
          label={t('log.nextDay')}
          isDisabled={nextDate > today && !isNextDayLogged}
          onPress={() => selectDate(nextDate)}
        />
      </View>
      {isCalendarOpen && <MonthCalendar selectedDate={date} onSelect={selectDate} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
});
