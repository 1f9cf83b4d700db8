import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/LocaleProvider';
import { Card } from '../../ui/Card';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { PackageVerdict } from './PackageVerdict';
import type { LabelReading } from './scanOutcome';

export function LabelResult({ reading }: { reading: LabelReading }): ReactElement {
  const { t } = useTranslation();
  const { formatter } = useLocale();
  const causeTexts = [...new Set(reading.causes.map(({ text }) => text))];
  return (
    <>
      <PackageVerdict
        name={t('scan.package.title')}
        verdict={reading.verdict}
        flags={reading.flags}
        noVerdictReason={reading.hasHeading ? 'unknownMainIngredient' : 'missingHeading'}
      />
      {causeTexts.length > 0 && (
        <Section title={t('scan.package.causes')}>
          <Card>
            {causeTexts.map((text) => (
              <Text key={text} variant="label">
                {text}
              </Text>
            ))}
          </Card>
        </Section>
      )}
      {reading.unmatchedTerms.length > 0 && (
        <Section title={t('scan.package.unmatched')}>
          <Text variant="secondary">{t('scan.package.unmatchedHint')}</Text>
          <Card>
            <Text>{formatter.formatList(reading.unmatchedTerms)}</Text>
          </Card>
        </Section>
      )}
      <Section title={t('scan.package.readText')}>
        <Text variant="secondary">{t('scan.package.readTextHint')}</Text>
        <Card>
          <Text variant="secondary" color="text" selectable>
            {reading.text}
          </Text>
        </Card>
      </Section>
      <Text variant="secondary">{t('common.notMedicalAdvice')}</Text>
    </>
  );
}
