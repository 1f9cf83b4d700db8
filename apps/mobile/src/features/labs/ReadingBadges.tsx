import type { UrateReading } from '@gout/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../ui/Badge';
import { URATE_STATUS_STYLES } from '../../ui/chart/createUrateChartData';
import { layout } from '../../ui/layout';

export function ReadingBadges({ reading }: { reading: UrateReading }): ReactElement {
  const { t } = useTranslation();
  const { status, isNearFlare } = reading;
  return (
    <View style={layout.wrappingRow}>
      <Badge label={t(`labs.statuses.${status}`)} tone={URATE_STATUS_STYLES[status].color} />
      {isNearFlare && <Badge label={t('labs.nearFlare')} />}
    </View>
  );
}
