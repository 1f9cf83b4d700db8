import { SOURCES } from '@gout/catalog';
import { EVIDENCE_SOURCES, type EvidenceSource } from '@gout/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/Card';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

function CitationList({ title, citations }: { title: string; citations: string[] }): ReactElement {
  return (
    <Section title={title}>
      <Card>
        {citations.map((citation) => (
          <Text key={citation} variant="secondary" color="text" selectable>
            {citation}
          </Text>
        ))}
      </Card>
    </Section>
  );
}

function formatCitation({ citation, url }: EvidenceSource): string {
  return url ? `${citation}\n${url}` : citation;
}

export function SourcesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.sources')}>
      <CitationList
        title={t('settings.purineTables')}
        citations={Object.values(SOURCES).map(formatCitation)}
      />
      <CitationList
        title={t('settings.healthSources')}
        citations={[...new Set(Object.values(EVIDENCE_SOURCES).map(formatCitation))]}
      />
      <CitationList
        title={t('settings.otherData')}
        citations={Object.values(t('settings.credits', { returnObjects: true }))}
      />
    </Screen>
  );
}
