import { LANGUAGES } from '@gout/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { LANGUAGE_NAMES } from '../../i18n/createI18n';
import { useLocale } from '../../i18n/LocaleProvider';
import { useStackNavigation } from '../../routes';
import { getRegionCode } from '../../services/device';
import { useServices } from '../../services/services';
import { useAppStores, useToday } from '../../state/useAppStores';
import { useDiaryView } from '../../state/useDiary';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { RadioGroup } from '../../ui/RadioGroup';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { getReportPeriod, listDates } from './reportPeriod';
import { shareReport } from './shareReport';

const MONTH_COUNTS = [3, 6, 12] as const;
const MAX_NAME_LENGTH = 80;

export function ReportForm(): ReactElement {
  const { t } = useTranslation();
  const { formatter, language: appLanguage } = useLocale();
  const navigation = useStackNavigation();
  const { device, documents } = useServices();
  const { diary, settings } = useAppStores();
  const { reportMonthCount, reportLanguage, labUnit } = useStore(settings);
  const [initialName] = useState(() => diary.view.getProfile().patientName);
  const [status, setStatus] = useState<'idle' | 'sharing' | 'failed'>('idle');

  const language = reportLanguage ?? appLanguage;
  const period = getReportPeriod(useToday(), reportMonthCount);
  const dates = listDates(period);
  const hasLoggedDays = useDiaryView((view) => dates.some((date) => view.isDayLogged(date)));

  async function submitForm(): Promise<void> {
    setStatus('sharing');
    try {
      const regionCode = getRegionCode(device);
      await shareReport(documents, diary.view, { period, language, regionCode, labUnit });
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  }

  const footer = hasLoggedDays ? (
    <>
      {status === 'failed' && <Notice tone="error" message={t('report.failed')} />}
      <Button
        icon="share"
        label={t('report.share')}
        isBusy={status === 'sharing'}
        onPress={submitForm}
      />
    </>
  ) : (
    <Button
      label={t('report.openLog')}
      onPress={() => navigation.popTo('Tabs', { screen: 'Log' })}
    />
  );
  return (
    <Screen title={t('report.title')} footer={footer}>
      <Text color="textSecondary">{t('report.introduction')}</Text>
      <Card>
        <RadioGroup
          label={t('report.period')}
          options={MONTH_COUNTS}
          value={reportMonthCount}
          getOptionLabel={(monthCount) => t('report.monthCount', { monthCount })}
          onChange={(monthCount) => settings.setState({ reportMonthCount: monthCount })}
        />
        <Text variant="secondary">
          {formatter.formatDateRange(period.startDate, period.endDate)}
        </Text>
        {!hasLoggedDays && <Notice message={t('report.noLoggedDays')} />}
      </Card>
      <Card>
        <TextField
          label={t('report.patientName')}
          autoComplete="name"
          autoCapitalize="words"
          maxLength={MAX_NAME_LENGTH}
          defaultValue={initialName}
          onChangeText={(text) => diary.setProfileFields({ patientName: text.trim() })}
        />
        <RadioGroup
          label={t('report.language')}
          options={LANGUAGES}
          value={language}
          getOptionLabel={(option) => LANGUAGE_NAMES[option]}
          onChange={(option) =>
            settings.setState({ reportLanguage: option === appLanguage ? null : option })
          }
        />
      </Card>
    </Screen>
  );
}
