import { EVIDENCE_SOURCES, type LocalDate } from '@gout/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Divider, ListCard } from '../../ui/Card';
import { SwitchRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { CarryOverRow } from './CarryOverRow';
import { JointGrid } from './JointGrid';
import { PainGrid } from './PainGrid';
import { useDayLogField } from './useDayLogField';

export function FlareCard({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const [hasFlare, setHasFlare] = useDayLogField(date, 'flare');
  return (
    <ListCard>
      <View>
        <SwitchRow icon="flame" title={t('log.flare')} value={hasFlare} onChange={setHasFlare} />
        {!hasFlare && <CarryOverRow date={date} title={t('log.continueFlare')} />}
      </View>
      {hasFlare && (
        <View>
          <Card>
            <PainGrid date={date} />
            <Notice message={t('log.fever')} source={EVIDENCE_SOURCES.feverWithFlare} />
          </Card>
          <Divider />
          <JointGrid date={date} />
        </View>
      )}
    </ListCard>
  );
}
