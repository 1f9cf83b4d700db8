import { EVIDENCE_SOURCES, POST_FLARE_DAYS, type UrateSeries } from '@gout/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../routes';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';
import { LabResultRow } from './LabResultRow';

/** A home meter produces hundreds of results, and each row has its own gesture handlers. */
const PAGE_SIZE = 10;

interface LabResultListProps {
  series: UrateSeries;
  hiddenCount: number;
}

export function LabResultList({ series, hiddenCount }: LabResultListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const readings = series.readings.slice(-rowCount).reverse();
  return (
    <Section title={t('labs.results')}>
      <ListCard>
        {readings.map((reading) => (
          <LabResultRow key={reading.id} reading={reading} unit={series.unit} />
        ))}
        {series.readings.length > rowCount && (
          <Button
            variant="plain"
            label={t('labs.showOlder')}
            onPress={() => setRowCount(rowCount + PAGE_SIZE)}
          />
        )}
        {hiddenCount > 0 && (
          <ListRow
            icon="lock"
            title={t('labs.hiddenCount', { count: hiddenCount })}
            subtitle={t('labs.withPremium')}
            onPress={() => navigation.navigate('Paywall')}
          />
        )}
      </ListCard>
      {readings.some(({ isNearFlare }) => isNearFlare) && (
        <Notice
          title={t('labs.nearFlare')}
          message={t('labs.nearFlareNote', { days: POST_FLARE_DAYS })}
          source={EVIDENCE_SOURCES.urateDuringFlare}
        />
      )}
    </Section>
  );
}
