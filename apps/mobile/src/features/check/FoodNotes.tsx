import { EVIDENCE_SOURCES } from '@gout/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

export function FoodNotes(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('check.goodToKnow')}>
      <Notice
        message={t('check.evidence.dailyReference')}
        source={EVIDENCE_SOURCES.dailyReference}
      />
      <Notice
        icon="leaf"
        message={t('check.evidence.animalPurines')}
        source={EVIDENCE_SOURCES.animalPurines}
      />
      <Text variant="secondary">{t('common.notMedicalAdvice')}</Text>
    </Section>
  );
}
