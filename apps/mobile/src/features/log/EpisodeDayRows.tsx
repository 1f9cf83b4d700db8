import { listExposedFactors, WARNING_SIGNS, type LocalDate } from '@gout/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatFactorName } from '../../i18n/describeInsight';
import { useLocale } from '../../i18n/LocaleProvider';
import { useDiaryView } from '../../state/useDiary';
import { Badge } from '../../ui/Badge';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';

/** The pain and medications of one day within an episode. */
export function EpisodeDayRow({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const { formatter } = useLocale();
  const { flare, pain, meds } = useDiaryView((view) => view.getDayLog(date));
  const medications = useDiaryView((view) => view.listMedications());
  const names = meds.map((id) => formatter.formatMedicationName(id, medications));
  const painText = pain === null ? t('log.episode.noPain') : t('log.painValue', { pain });
  return (
    <View accessible style={styles.row}>
      <View style={[layout.wrappingRow, styles.heading]}>
        <Text variant="label">{formatter.formatDate(date, 'weekdayAndDay')}</Text>
        <Text style={layout.shrink}>{flare ? painText : t('log.episode.noFlare')}</Text>
      </View>
      {names.length > 0 && <Text variant="secondary">{formatter.formatList(names)}</Text>}
    </View>
  );
}

/** The exposures and warning signs of one day before an episode. */
export function PrecedingDayRow({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const { formatter } = useLocale();
  const dayLog = useDiaryView((view) => view.getDayLog(date));
  const foodEntries = useDiaryView((view) => view.listFoodEntriesOn(date));
  const isLogged = useDiaryView((view) => view.isDayLogged(date));
  const factors = listExposedFactors(dayLog, foodEntries);
  const signs = formatter.formatList(
    WARNING_SIGNS.filter((sign) => dayLog.warningSigns.includes(sign)).map((sign) =>
      t(`diary.warningSigns.${sign}`),
    ),
  );
  return (
    <View accessible style={styles.row}>
      <Text variant="label">{formatter.formatDate(date, 'weekdayAndDay')}</Text>
      {factors.length > 0 && (
        <View style={layout.wrappingRow}>
          {factors.map((factor) => (
            <Badge key={factor} label={formatFactorName(t, factor)} />
          ))}
        </View>
      )}
      {dayLog.warning && (
        <Text variant="secondary">
          {signs ? t('log.episode.warningSigns', { signs }) : t('log.warningSigns')}
        </Text>
      )}
      {factors.length === 0 && !dayLog.warning && (
        <Text variant="secondary">
          {t(isLogged ? 'log.nothingToReport' : 'log.episode.notLogged')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  heading: { justifyContent: 'space-between', rowGap: 0 },
});
