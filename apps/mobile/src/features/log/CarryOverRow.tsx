import type { LocalDate } from '@gout/domain';
import type { ReactElement } from 'react';
import { useLocale } from '../../i18n/LocaleProvider';
import { Divider } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { useCarryOverJoints } from './useCarryOverJoints';
import { useSaveDayLogFields } from './useDayLogField';

interface CarryOverRowProps {
  date: LocalDate;
  title: string;
}

/** Offers to record a flare in the joints of the previous day while `date` has no joints. */
export function CarryOverRow({ date, title }: CarryOverRowProps): ReactElement | null {
  const { formatter } = useLocale();
  const saveFields = useSaveDayLogFields(date);
  const previousJoints = useCarryOverJoints(date);
  if (previousJoints.length === 0) return null;
  return (
    <>
      <Divider />
      <ListRow
        title={title}
        subtitle={formatter.formatJoints(previousJoints)}
        accessory={<Icon name="plus" color="primary" />}
        onPress={() => saveFields({ flare: true, joints: previousJoints })}
      />
    </>
  );
}
