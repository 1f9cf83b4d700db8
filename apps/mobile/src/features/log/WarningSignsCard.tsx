import { WARNING_SIGNS, type LocalDate } from '@gout/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListCard } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { layout } from '../../ui/layout';
import { SwitchRow } from '../../ui/ListRow';
import { toggleId } from './toggleId';
import { useDayLogField } from './useDayLogField';

export function WarningSignsCard({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const [hasWarning, setHasWarning] = useDayLogField(date, 'warning');
  const [signs, setSigns] = useDayLogField(date, 'warningSigns');
  return (
    <ListCard>
      <SwitchRow
        icon="zap"
        title={t('log.warningSigns')}
        value={hasWarning}
        onChange={setHasWarning}
      />
      {hasWarning && (
        <Card style={layout.wrappingRow}>
          {WARNING_SIGNS.map((sign) => (
            <Chip
              key={sign}
              label={t(`diary.warningSigns.${sign}`)}
              isSelected={signs.includes(sign)}
              onPress={() => setSigns(toggleId(signs, sign))}
            />
          ))}
        </Card>
      )}
    </ListCard>
  );
}
