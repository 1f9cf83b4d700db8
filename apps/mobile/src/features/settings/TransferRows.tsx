import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Divider } from '../../ui/Card';
import type { IconName } from '../../ui/icons';
import { ListRow } from '../../ui/ListRow';
import { useColors } from '../../ui/theme';
import { useDiaryTransfer, type TransferAction } from './useDiaryTransfer';

const ROWS: { action: TransferAction; icon: IconName }[] = [
  { action: 'json', icon: 'share' },
  { action: 'csv', icon: 'table' },
  { action: 'import', icon: 'download' },
];

export function TransferRows(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { runningAction, runAction } = useDiaryTransfer();
  return (
    <>
      {ROWS.map(({ action, icon }, index) => (
        <Fragment key={action}>
          {index > 0 && <Divider />}
          <ListRow
            icon={icon}
            title={t(`data.${action}.title`)}
            subtitle={t(`data.${action}.subtitle`)}
            accessory={runningAction === action && <ActivityIndicator color={colors.primary} />}
            aria-busy={runningAction === action}
            isDisabled={runningAction !== null}
            onPress={() => void runAction(action)}
          />
        </Fragment>
      ))}
    </>
  );
}
